import * as fc from 'fast-check';
import { fromBase64, toBase64 } from './bridge';

test('bytes cross the bridge as standard base64', () => {
  const crossing = fc.property(fc.uint8Array(), (bytes) => {
    expect(toBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
    expect(fromBase64(toBase64(bytes))).toEqual(bytes);
  });
  fc.assert(crossing, { seed: 1 });
});
