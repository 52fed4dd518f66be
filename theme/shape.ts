export const RADII = { sheet: 28, card: 20, notice: 16, field: 14 } as const;

export const SPACING = { gutter: 20, target: 44, button: 50, pill: 38 } as const;

/** The widest that content grows on a tablet. */
export const COLUMN_WIDTH = 640;

/** Styles, not classes: on Android NativeWind turns a shadow class into a grey elevation. */
export const LIFT = {
  resting: { boxShadow: '0 1px 6px rgba(36, 22, 28, 0.07)' },
  floating: { boxShadow: '0 6px 22px rgba(36, 22, 28, 0.16)' },
} as const;
