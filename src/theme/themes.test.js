import { darkTheme, lightTheme } from './themes';

const WCAG_AA_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const [darker, lighter] = colors.map(calculateLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

function listTextPairs({ colors, tones, avatarColors }) {
  const textColors = ['title', 'body', 'muted', 'placeholder', 'brandText', 'danger'].map(
    (name) => colors[name],
  );
  const fills = [colors.brandFill, colors.dangerFill, colors.badge, colors.offlineSurface, ...avatarColors];
  return [
    ...[colors.background, colors.surface, colors.mutedSurface].flatMap((fill) =>
      textColors.map((text) => [text, fill]),
    ),
    ...fills.map((fill) => [colors.onFill, fill]),
    ...Object.values(tones).map(({ text, fill }) => [text, fill]),
  ];
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text in the %s theme reaches WCAG AA contrast', (_name, theme) => {
  expect(listTextPairs(theme).filter((pair) => calculateContrast(...pair) < WCAG_AA_CONTRAST)).toEqual([]);
});
