const LETTER = { width: 0.01, height: 0.02 };

/** The centre of a letter on a page made by `typeset`. */
export const spot = (line: number, letter: number, column = 0) => ({
  x: 0.055 + column * 0.5 + letter * LETTER.width,
  y: 0.11 + line * 0.025,
});

/** A page's text and boxes, with each column set in letters of one size. */
export function typeset(...columns: string[]) {
  const boxes = columns.flatMap((text, column) =>
    text.split('\n').flatMap((letters, line) => [
      ...letters.split('').map((_, letter) => {
        const { x, y } = spot(line, letter, column);
        return { x: x - LETTER.width / 2, y: y - LETTER.height / 2, ...LETTER };
      }),
      { x: 0, y: 0, width: 0, height: 0 },
    ]),
  );
  return { text: columns.join('\n'), boxes };
}
