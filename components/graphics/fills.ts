/** The colours of bars and of the swatches that explain them. */
export const FILLS = {
  brand: 'bg-brand',
  brandMid: 'bg-brand-mid',
  brandSoft: 'bg-brand-soft',
  biscuit: 'bg-biscuit',
  leaf: 'bg-leaf',
  amber: 'bg-amber',
  danger: 'bg-danger',
};

export type Fill = keyof typeof FILLS;
