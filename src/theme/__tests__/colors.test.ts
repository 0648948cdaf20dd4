import { type ColorRole, DARK_COLORS, LIGHT_COLORS } from '../colors';

const TEXT_BACKGROUNDS: Partial<Record<ColorRole, ColorRole[]>> = {
  primaryText: [
    'screenBackground',
    'insetBackground',
    'actionTint',
    'accentTint',
    'successTint',
    'warningTint',
    'errorTint',
    'informationTint',
  ],
  secondaryText: ['screenBackground', 'surfaceBackground', 'insetBackground'],
  actionText: ['screenBackground', 'surfaceBackground', 'insetBackground', 'actionTint'],
  accentText: ['surfaceBackground', 'accentTint'],
  error: ['screenBackground', 'surfaceBackground'],
  onAction: ['actionBackground', 'accentBackground', 'alertBackground'],
  onHeader: ['headerBackground'],
  onSelection: ['selection'],
  onStatus: ['success', 'warning', 'error'],
};

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text has a contrast of 4.5:1 in the %s scheme', (_scheme, colors) => {
  const lowContrastPairs = Object.entries(TEXT_BACKGROUNDS)
    .flatMap(([text, backgrounds]) =>
      backgrounds.map((background) => [text as ColorRole, background]),
    )
    .filter((pair) => {
      const luminances = pair.map((role) => computeLuminance(colors[role]) + 0.05);
      return !(Math.max(...luminances) / Math.min(...luminances) >= 4.5);
    });
  expect(lowContrastPairs).toEqual([]);
});
