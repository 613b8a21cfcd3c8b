import * as fc from 'fast-check';
import { advance, redo, startAt, undo } from './history';

it('undoes the last 50 steps and redoes them all', () => {
  let history = startAt(0);
  for (let step = 1; step <= 60; step++) history = advance(history, step);
  for (let step = 0; step < 60; step++) history = undo(history);
  expect(history.present).toBe(10);
  for (let step = 0; step < 60; step++) history = redo(history);
  expect(history.present).toBe(60);
});

it('behaves like a cursor in a list that an edit cuts short', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('edit', 'undo', 'redo'), { maxLength: 50, size: 'max' }),
      (moves) => {
        let history = startAt(-1);
        let list = [-1];
        let cursor = 0;
        moves.forEach((move, value) => {
          history = { edit: advance, undo, redo }[move](history, value);
          if (move === 'edit') list = [...list.slice(0, cursor + 1), value];
          cursor = move === 'undo' ? Math.max(0, cursor - 1) : Math.min(list.length - 1, cursor + 1);
          expect(history.present).toBe(list[cursor]);
        });
      },
    ),
    { seed: 4 },
  );
});
