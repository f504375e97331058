import { brandColors, darkTheme, lightTheme } from '@degul/theme';
import { hex as getContrastRatio } from 'wcag-contrast';

const minContrastRatio = 4.5;
const textColors = ['text', 'textSecondary', 'primaryText', 'accentText', 'dangerText', 'like'];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones, categories }) => {
  describe.each(['background', 'surface', 'surfaceSubtle'])('on %s', (background) => {
    it.each(textColors)('has legible %s', (text) => {
      expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
        minContrastRatio,
      );
    });
  });

  it.each(['primary', 'accent'])('has legible text on the %s fill', (fill) => {
    expect(getContrastRatio(colors.textOnFill, colors[fill])).toBeGreaterThanOrEqual(
      minContrastRatio,
    );
  });

  it.each(Object.entries({ ...tones, ...categories }))(
    'has legible text on the %s tint',
    (_tone, { text, tint }) => {
      expect(getContrastRatio(text, tint)).toBeGreaterThanOrEqual(minContrastRatio);
    },
  );
});

it.each(Object.entries(brandColors))(
  'has legible text on the %s button',
  (_brand, { text, fill }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(minContrastRatio);
  },
);
