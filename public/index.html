<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        color-scheme: dark;
        background: #0a111b;
      }
      #root {
        display: flex;
      }
      ::selection {
        background: rgba(212, 178, 90, 0.25);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
