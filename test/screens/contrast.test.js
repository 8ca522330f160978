import { processColor } from 'react-native';

import {
  brandColors,
  darkColors,
  gradient,
  lightColors,
  monogramColors,
} from '../../src/styles/theme';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_TOKENS_BY_BACKGROUND = {
  background: ['text', 'textMuted', 'accentText', 'warning', 'danger'],
  surface: ['text', 'textMuted', 'accentText', 'warning', 'danger'],
  accentSurface: ['text', 'accentText'],
  warningSurface: ['warning'],
  dangerSurface: ['danger'],
  border: ['textMuted'],
  button: ['buttonLabel'],
  toast: ['onGradient', 'mint'],
};

// `layers` lists a background from the bottom up, because glass and shade are translucent.
const BRAND_PAIRS = [
  { text: 'onMint', layers: [brandColors.mint] },
  { text: 'navy', layers: [brandColors.onGradient] },
  ...monogramColors.map((color) => ({ text: 'onGradient', layers: [color] })),
  ...gradient.colors.flatMap((stop) => [
    { text: 'onGradient', layers: [stop] },
    { text: 'onGradientMuted', layers: [stop] },
    { text: 'onGradient', layers: [stop, brandColors.glass] },
    { text: 'onGradient', layers: [stop, brandColors.shade] },
  ]),
];

/** Returns the red, green and blue of `layers` drawn over one another, each from 0 to 1. */
function blendLayers(layers) {
  return layers.reduce(
    (backdrop, color) => {
      const argb = processColor(color);
      const [alpha, ...channels] = [24, 16, 8, 0].map((shift) => ((argb >>> shift) & 255) / 255);
      return channels.map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

/** Relative luminance as WCAG 2.2 defines it. */
function calculateLuminance(layers) {
  const [red, green, blue] = blendLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(textColor, layers) {
  const luminances = [calculateLuminance([...layers, textColor]), calculateLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the calculation gives the known ratio of #767676 on white', () => {
  expect(calculateContrastRatio('#767676', ['#ffffff'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (themeName, themeColors) => {
  const colors = { ...brandColors, ...themeColors };
  const pairs = Object.entries(TEXT_TOKENS_BY_BACKGROUND).flatMap(([background, textTokens]) =>
    textTokens.map((text) => ({ text, background })),
  );

  test.each(pairs)('$text on $background reaches 4.5:1', ({ text, background }) => {
    const ratio = calculateContrastRatio(colors[text], [colors[background]]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test.each(BRAND_PAIRS)('$text on $layers reaches 4.5:1', ({ text, layers }) => {
  const ratio = calculateContrastRatio(brandColors[text], layers);
  expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
