import {
  avatarGradients,
  darkColors,
  lightColors,
  tones,
  type ColorName,
} from '../../src/styles/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs: [ColorName, ColorName][] = [
  ...Object.values(tones).flatMap(({ foreground, background }): [ColorName, ColorName][] => [
    [foreground, background],
    [foreground, 'background'],
    [foreground, 'surface'],
    ['textSecondary', background],
  ]),
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['text', 'raised'],
  ['white', 'primary'],
  ['white', 'destructive'],
  ['white', 'toast'],
  ['toastAction', 'toast'],
  ['navy', 'white'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(textPairs)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('the border of an input has a contrast of 3', () => {
    expect(getContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

test.each(avatarGradients.flat())('initials on %s have a contrast of 4.5', (color) => {
  expect(getContrast(lightColors.white, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
