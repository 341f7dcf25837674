export const radii = { field: 12, button: 14, card: 16, hero: 20, sheet: 24, pill: 999 } as const;
