/** In paint order: within one face, a darker shade may be painted over a lighter one. */
export const Shade = { Light: 0, Medium: 1, Dark: 2, Hole: 3 } as const;
export type ShadeIndex = (typeof Shade)[keyof typeof Shade];

export const SHADES: readonly ShadeIndex[] = Object.values(Shade);
