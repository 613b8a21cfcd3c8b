import { DAY, NIGHT } from './colors';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const STATES = ['accent', 'success', 'warning', 'danger'];
const PAIRS = [
  ...['text', 'muted', ...STATES].flatMap((ink) => ['canvas', 'card', 'well'].map((ground) => [ink, ground])),
  ...STATES.map((ink) => [ink, `${ink}Wash`]),
  ['onSolid', 'solid'],
  ['onAccent', 'accent'],
];

test.each(Object.entries({ DAY, NIGHT }))(
  'every ink of %s has a contrast of 4.5 on its grounds',
  (_, colors) => {
    const faint = PAIRS.filter((pair) => {
      const levels = pair.map((name) => luminance(colors[name]) + 0.05);
      return !(Math.max(...levels) / Math.min(...levels) >= 4.5);
    });
    expect(faint).toEqual([]);
  },
);
