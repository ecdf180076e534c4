import { themes } from './theme';
import { TONES } from './tones';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [dark, light] = colors.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const everyPair = (texts, grounds) => texts.flatMap((text) => grounds.map((ground) => ({ text, ground })));

const PAIRS = [
  ...Object.values(TONES),
  ...everyPair(['text', 'soft', 'ink', 'right', 'wrong', 'amber', 'purple'], ['page', 'card', 'well']),
  ...everyPair(['text', 'soft'], ['inkTint', 'rightTint', 'wrongTint', 'highlighterTint']),
  ...everyPair(['onInk'], ['right', 'wrong']),
];

test.each(['light', 'dark'])('text keeps a contrast of 4.5 on its grounds in the %s theme', (scheme) => {
  const { colors } = themes[scheme];
  expect(PAIRS.filter(({ text, ground }) => contrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
});
