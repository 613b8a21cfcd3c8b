import { expect } from 'chai';
import type { RangeRequest } from '@/lib/services';
import type { Script } from './replyServer';
import { external, failureOf, LARGE, sample, type Rig, type Suite } from './support';

export const PARTIAL = external('books/math/book.part');
const HELD = 300_000;

const range = (start: number, last = '') => ({ Range: `bytes=${start}-${last}` });
const discard = () => ({ action: 'discard' });

export const request = ({ server, transfer }: Rig, script: Script, options: Partial<RangeRequest> = {}) =>
  transfer.fetchRange({
    url: `${server}/%D9%83%20a.pdf?script=${encodeURIComponent(JSON.stringify(script))}`,
    headers: range(0),
    partial: PARTIAL,
    maxSize: script.size,
    background: false,
    signal: new AbortController().signal,
    judge: () => ({ action: 'append', skip: 0 }),
    onProgress() {},
    ...options,
  });

/** Resolves once the first `HELD` bytes of a reply have come and the server has gone quiet. */
export const stalled = (rig: Rig, options: Partial<RangeRequest> = {}, script: Partial<Script> = {}) =>
  new Promise<{ failure: Promise<string> }>((resolve) => {
    const onProgress = (received) => received === HELD && resolve({ failure });
    const failure = failureOf(
      request(rig, { size: LARGE, stopAfter: HELD, ...script }, { ...options, onProgress }),
    );
  });

async function headsOf(rig: Rig, script: Script, options: Partial<RangeRequest> = {}) {
  const heads = [];
  await request(rig, script, { ...options, judge: (head) => heads.push(head) && discard() });
  return heads;
}

/** The partial file is the sample's first bytes, with no other file beside it. */
export async function expectPartial({ files, sha256 }: Rig, size: number) {
  const entries = await files.list(external('books/math'));
  expect(entries.map((entry) => [entry.name, entry.size])).to.eql([['book.part', size]]);
  expect(await files.sha256(PARTIAL)).to.equal(await sha256(sample(0, size)));
}

export const transfer: Suite = {
  'joins ranges, in the foreground and the background': async (rig) => {
    const progress = [];
    await request(rig, { size: LARGE }, { headers: range(0, '999') });
    const { sha256 } = await request(
      rig,
      { size: LARGE },
      { headers: range(1000), background: true, onProgress: (received) => progress.push(received) },
    );

    await expectPartial(rig, LARGE);
    expect(progress.at(-1)).to.equal(LARGE - 1000);
    expect(sha256).to.equal(rig.transfer.streams ? await rig.files.sha256(PARTIAL) : undefined);
  },

  'shows the judge the status, headers and opening, once': async (rig) => {
    const [head, ...others] = await headsOf(rig, { size: 9000 }, { headers: range(100, '4999') });

    expect(others).to.eql([]);
    expect(head.status).to.equal(206);
    expect(head.headers).to.include({ 'content-range': 'bytes 100-4999/9000', 'x-path': '/%D9%83%20a.pdf' });
    expect([...head.opening]).to.eql([...sample(100, 1124)]);
  },

  'keeps an error page out of the partial file': async (rig) => {
    await rig.files.write(PARTIAL, sample(0, 500));

    const [head] = await headsOf(rig, { size: 505, errorStatus: 503 }, { headers: range(500) });

    expect([head.status, head.headers['retry-after']]).to.eql([503, '7']);
    expect(new TextDecoder().decode(head.opening)).to.equal('<html>Busy');
    await expectPartial(rig, 500);
  },

  'replaces the partial file with a reply that ignores the range': async (rig) => {
    await rig.files.write(PARTIAL, new Uint8Array(500));
    const judge = () => ({ action: 'replace' });

    await request(rig, { size: 9000, ignoreRange: true }, { headers: range(500), judge });

    await expectPartial(rig, 9000);
  },

  'skips the bytes that it already has': async (rig) => {
    await rig.files.write(PARTIAL, sample(0, 3_000_000));
    const judge = () => ({ action: 'append', skip: 2_999_900 });

    await request(rig, { size: LARGE }, { headers: range(100), judge });

    await expectPartial(rig, LARGE);
  },

  'keeps the range through a redirect, and needs no length': async (rig) => {
    await rig.files.write(PARTIAL, sample(0, 500));

    await request(rig, { size: 9000, redirect: true, noLength: true }, { headers: range(500) });

    await expectPartial(rig, 9000);
  },

  'invites no compression of a range, which would shift offsets': async (rig) => {
    const [head] = await headsOf(rig, { size: 9000, gzip: true });

    expect(head.headers).to.include({ 'content-length': '9000' });
  },

  'decodes a whole file that came compressed': async (rig) => {
    await request(rig, { size: 9000, gzip: true }, { headers: {} });

    await expectPartial(rig, 9000);
  },

  'judges an empty body': async (rig) => {
    const [head] = await headsOf(rig, { size: 0, ignoreRange: true });

    expect([head.status, head.opening.length]).to.eql([200, 0]);
  },

  'stops an overlong body, also one that never ends': async (rig) => {
    for (const script of [{ size: 9001 }, { size: LARGE, noLength: true, stopAfter: LARGE }]) {
      await rig.files.write(PARTIAL, sample(0, 500));

      const failure = await failureOf(request(rig, script, { headers: range(500), maxSize: 9000 }));

      expect(failure).to.equal('TransferError overlong');
      const { size } = await rig.files.stat(PARTIAL);
      expect(size).to.be.within(500, 9000);
      await expectPartial(rig, size);
    }
  },

  'reports a host that hangs up as a network fault': async (rig) => {
    expect(await failureOf(request(rig, { size: 9, dropConnection: true }))).to.equal(
      'TransferError network',
    );
  },

  'leaves a sound partial file when the connection is cut': async (rig) => {
    await rig.files.write(PARTIAL, sample(0, 500));
    const { failure } = await stalled(rig, { headers: range(500) });

    await rig.load(`${rig.server}/cut`);

    expect(await failure).to.equal('TransferError network');
    await expectPartial(rig, rig.keepsCutBodies ? 500 + HELD : 500);
  },

  'settles when aborted on a silent connection, and can go on at once': async (rig) => {
    await rig.files.write(PARTIAL, sample(0, 500));
    const stop = new AbortController();
    const { failure } = await stalled(rig, { headers: range(500), signal: stop.signal });

    stop.abort();

    expect(await failure).to.equal('TransferError aborted');
    const { size } = await rig.files.stat(PARTIAL);
    expect(size).to.equal(rig.keepsCutBodies ? 500 + HELD : 500);
    await request(rig, { size: 400_000 }, { headers: range(size) });
    await expectPartial(rig, 400_000);
  },

  'writes nothing when aborted as it starts': async (rig) => {
    const stop = new AbortController();
    const failure = failureOf(request(rig, { size: LARGE, stopAfter: 0 }, { signal: stop.signal }));

    stop.abort();

    expect(await failure).to.equal('TransferError aborted');
    expect(await rig.files.list(external('books/math'))).to.eql([]);
  },

  'reports a full disk, and keeps a sound partial file': async (rig) => {
    await rig.files.write(PARTIAL, sample(0, 500));
    await rig.fillDisk();

    expect(await failureOf(request(rig, { size: LARGE }, { headers: range(500) }))).to.equal(
      'StorageError full',
    );

    const { size } = await rig.files.stat(PARTIAL);
    expect(size).to.be.at.least(500);
    await expectPartial(rig, size);
  },

  'reports a card that is out': async (rig) => {
    rig.setCardMounted(false);

    expect(await failureOf(request(rig, { size: 9000 }))).to.equal('StorageError unavailable');
  },
};
