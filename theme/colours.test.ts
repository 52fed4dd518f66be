import { PALETTES, type Colour } from './colours';

const GROUNDS: Colour[] = ['page', 'card', 'well'];
const TONES = ['brand', 'danger', 'warning', 'caution', 'success', 'info'] as const;
const TINTS = TONES.map(tone => `${tone}Tint` as const);

const onEach = (texts: readonly Colour[], grounds: readonly Colour[]) =>
  texts.flatMap(text => grounds.map(ground => [text, ground] as const));

const PAIRS = [
  ...onEach(['ink', 'muted', 'brand'], [...GROUNDS, ...TINTS]),
  ...TONES.slice(1).flatMap(tone => onEach([tone], [...GROUNDS, `${tone}Tint`])),
  ...onEach(['onBrand'], ['brand', 'danger', 'warning', 'success']),
  ...onEach(['onNight', 'onNightSoft'], ['night']),
  ...onEach(['page'], ['ink']),
];

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(part => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(first: string, second: string) {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(['light', 'dark'] as const)('the %s palette', scheme => {
  test.each(PAIRS)('%s on %s meets AA', (text, ground) => {
    expect(contrast(PALETTES[scheme][text], PALETTES[scheme][ground])).toBeGreaterThanOrEqual(4.5);
  });
});
