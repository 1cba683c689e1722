import { PALETTES } from '@/constants/theme';

function luminance(colour) {
  const [red, green, blue] = colour
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const STATUS_COLOURS = ['info', 'ok', 'warning', 'alarm', 'offline'];
const PAIRS = [
  ...['text', 'muted', 'accentText', ...STATUS_COLOURS].flatMap((ink) =>
    ['background', 'card'].map((ground) => [ink, ground]),
  ),
  ...STATUS_COLOURS.map((ground) => ['onStatus', ground]),
  ['onAccent', 'accent'],
];

test.each(['dark', 'light'])('text in the %s theme keeps a contrast of 4.5', (theme) => {
  const contrastOf = (pair) => {
    const values = pair.map((name) => luminance(PALETTES[theme][name]));
    return Math.max(...values) / Math.min(...values);
  };
  expect(PAIRS.filter((pair) => contrastOf(pair) < 4.5)).toEqual([]);
});
