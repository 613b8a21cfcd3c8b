export const INK = '#22304a';
export const GREY = '#66718a';
export const RULE = '#d3d9e4';
export const WHITE = '#ffffff';
export const CREAM = '#fff5de';
export const RED = '#ee5a4b';
export const ORANGE = '#f7953b';
export const YELLOW = '#ffcb3d';
export const LIME = '#94cf5c';
export const GREEN = '#3aa567';
export const PINE = '#1f7558';
export const TEAL = '#22b2ae';
export const SKY = '#c9ebfb';
export const BLUE = '#3a8fe3';
export const SEA = '#236bc0';
export const NIGHT = '#18234d';
export const VIOLET = '#8566d9';
export const PINK = '#f9a3b4';
export const SAND = '#f2cd8b';
export const BROWN = '#96603c';

export const RAINBOW = [RED, ORANGE, YELLOW, GREEN, BLUE, VIOLET];

export const rainbow = (index: number) => RAINBOW[index % RAINBOW.length] ?? RED;

function hsl(hue: number, saturation: number, lightness: number): string {
  const reach = saturation * Math.min(lightness, 1 - lightness);
  const channels = [0, 8, 4].map((shift) => {
    const turn = (shift + hue / 30) % 12;
    return Math.round(255 * (lightness - reach * Math.max(-1, Math.min(turn - 3, 9 - turn, 1))));
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** One book's shades of its own hue. */
export const shadesOf = (hue: number, lightness: number) => ({
  deep: hsl(hue, 0.6, lightness * 0.5),
  main: hsl(hue, 0.66, lightness),
  bright: hsl(hue, 0.62, lightness + 0.07),
  wash: hsl(hue, 0.7, 0.95),
});
