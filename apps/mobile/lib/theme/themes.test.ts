import { parseChannels } from './color';
import { defaultTheme, electricTheme } from './themes';

// The formulas are those of WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ROLES = ['text', 'textMuted', 'primary', 'secondary', 'highlight', 'danger', 'success'];

describe.each([
  ['default', defaultTheme.colors],
  ['electric', electricTheme.colors],
])('%s palette', (_name, colors) => {
  test.each(TEXT_ROLES)('%s text has 4.5:1 contrast on every surface', (role) => {
    for (const surface of [colors.background, colors.surface, colors.surfaceRaised]) {
      expect(getContrastRatio(colors[role], surface)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each([
    ['onPrimary', 'primary'],
    ['onPrimary', 'danger'],
    ['textMuted', 'border'],
  ])('a %s label has 4.5:1 contrast on a %s button', (label, fill) => {
    expect(getContrastRatio(colors[label], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('an input outline has 3:1 contrast on %s', (surface) => {
    expect(getContrastRatio(colors.inputBorder, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
