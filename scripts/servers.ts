interface ExportServer {
  readonly command: string;
  readonly url: string;
}

function defineExportServer(directory: string, port: number): ExportServer {
  return { command: `npx expo serve ${directory} --port ${port}`, url: `http://localhost:${port}` };
}

export const PRODUCTION_SERVER = defineExportServer('dist/web', 4180);
export const DEMO_SERVER = defineExportServer('dev/dist', 4181);
