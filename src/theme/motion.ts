export const durationsMs = { press: 150, sheet: 200, emphasis: 250 } as const;
