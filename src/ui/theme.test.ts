import { DARK_THEME, LIGHT_THEME } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', 'primary', 'success', 'warning', 'error'];
const SURFACES = [
  'background',
  'surface',
  'surfaceElevated',
  'surfaceContainer',
  'surfaceContainerHigh',
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tones }) => {
  test.each(TEXT_COLORS)('%s has AA contrast on every surface', (textColor) => {
    const ratios = SURFACES.map((surface) => getContrastRatio(colors[textColor], colors[surface]));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(Object.entries(tones))(
    'the %s tone has AA contrast',
    (_tone, { container, content }) => {
      expect(getContrastRatio(container, content)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
