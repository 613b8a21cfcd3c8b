import * as fc from 'fast-check';
import * as v from 'valibot';
import { handwriting } from '@/test/support/handwriting';
import { pack, PackedStrokesSchema, unpack } from './packing';

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const stroke = fc.record({
  tool: fc.constantFrom('pen', 'highlighter'),
  color: fc.constantFrom('#E02424', '#1A4FE0'),
  width: fc.constantFrom(0.003, 0.055),
  points: fc.array(fc.record({ x: fraction, y: fraction }), { minLength: 1 }),
});

it('brings strokes back to a ten-thousandth of the page, and then never drifts', () => {
  fc.assert(
    fc.property(fc.array(stroke, { maxLength: 4 }), (strokes) => {
      const stored = v.parse(PackedStrokesSchema, JSON.parse(JSON.stringify(pack(strokes))));
      const near = ({ x, y }) => ({ x: expect.closeTo(x, 3.9), y: expect.closeTo(y, 3.9) });
      expect(unpack(stored)).toEqual(strokes.map((one) => ({ ...one, points: one.points.map(near) })));
      expect(pack(unpack(stored))).toEqual(stored);
    }),
    { seed: 4 },
  );
});

it('stores a page of 30 handwritten strokes in under 4 KB', () => {
  expect(JSON.stringify(pack(handwriting(30))).length).toBeLessThan(4000);
});
