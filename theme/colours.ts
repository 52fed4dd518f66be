const light = {
  brand: '#7B2D5B',
  brandMid: '#B56A93',
  brandSoft: '#E9B3CE',
  brandTint: '#F7E8F0',
  onBrand: '#FFFFFF',

  page: '#FCF8F4',
  card: '#FFFFFF',
  well: '#F5ECE6',
  ink: '#24161C',
  muted: '#6F5F60',
  hairline: '#EBE0DA',
  fieldBorder: '#DCCFC8',
  scrim: '#24161C',
  /** White in both schemes, behind what will be printed. */
  paper: '#FFFFFF',

  /** The running timer and toasts: a dark surface in both schemes. */
  night: '#24161C',
  onNight: '#FFFFFF',
  onNightSoft: '#E9B3CE',

  danger: '#B3261E',
  dangerTint: '#FDE7E4',
  warning: '#9A4A00',
  warningTint: '#FFE6C7',
  caution: '#6E5A00',
  cautionTint: '#FFF4B8',
  success: '#2F6B45',
  successTint: '#E4F2E8',
  info: '#2F5F8A',
  infoTint: '#E5EFF8',

  /** For bars and charts only: too pale for text. */
  leaf: '#5C9470',
  amber: '#D9822B',
  biscuit: '#C9A98C',
};

export type Colour = keyof typeof light;
export type Palette = Record<Colour, string>;

const dark: Palette = {
  brand: '#EBA6CA',
  brandMid: '#B56A93',
  brandSoft: '#7D4263',
  brandTint: '#40222F',
  onBrand: '#33101F',

  page: '#191114',
  card: '#261B20',
  well: '#33262B',
  ink: '#F8EFEA',
  muted: '#BBA9AB',
  hairline: '#3B2D32',
  fieldBorder: '#57464C',
  scrim: '#000000',
  paper: '#FFFFFF',

  night: '#472A39',
  onNight: '#FFFFFF',
  onNightSoft: '#F0C2D9',

  danger: '#FFA79D',
  dangerTint: '#48201E',
  warning: '#FFBC78',
  warningTint: '#452B14',
  caution: '#EBD671',
  cautionTint: '#3A3314',
  success: '#93D5AA',
  successTint: '#1D3527',
  info: '#A0C8EE',
  infoTint: '#1E3041',

  leaf: '#69AC81',
  amber: '#E2954A',
  biscuit: '#B8987B',
};

export const PALETTES: Record<'light' | 'dark', Palette> = { light, dark };
