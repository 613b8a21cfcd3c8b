import { webViews } from './doubles/engine';
import { resetPhone, storage } from './doubles/io';
import { render, waitFor } from '@testing-library/react-native/pure';
import { createEngine } from '@/platform/engine';
import { startHost } from '@/test/host';
import { suites } from '../contract/engine';
import { outcomeOf, put } from '../contract/engine/rig';
import { samples } from '../contract/engine/samples';
import { internal } from '../contract/support';
import { createRig } from './rig';

const io = createRig();
const { overlays, ...engine } = createEngine(io.volumes, io.files);
const killEngine = () => webViews.forEach((view) => view.kill());
const rig = { ...io, ...engine, killEngine, sample: async (name) => samples[name]() };

let screen;

beforeAll(() => {
  const [EngineView] = overlays;
  screen = render(<EngineView />);
  // The view follows a real browser, whose events no test can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
beforeEach(resetPhone);
afterEach(() => jest.restoreAllMocks());
afterAll(() => {
  killEngine();
  screen.unmount();
});

describe.each(Object.entries(suites))('the %s contract', (_, suite) => {
  test.each(Object.entries(suite))('%s', (_, run) => run(rig));
});

describe('the engine page', () => {
  test('waits for slow storage, and shows a page meanwhile', async () => {
    const [archive, book] = [await put(rig, 'large.rar'), await put(rig, 'large.pdf')];
    await rig.extractor.measure(archive);
    const [{ heard }] = webViews;
    const chunks = () => heard.filter((type) => type === 'chunk').length;
    heard.length = 0;
    const { append } = rig.files;
    let resume;
    const stall = new Promise((resolve) => (resume = resolve));
    jest.spyOn(rig.files, 'append').mockImplementation((...args) => stall.then(() => append(...args)));

    const extraction = rig.extractor.extract(archive, internal('books/out'));
    await waitFor(() => expect(chunks()).toBeGreaterThanOrEqual(6), { timeout: 30_000 });
    expect((await rig.pdf.pageText(book, 30)).text).toMatch(/^Page 30/);
    expect(await rig.pdf.texts(book, 1, 30)).toHaveLength(30);
    expect(chunks()).toBe(6);

    resume();
    expect(await rig.files.sha256(await extraction)).toBe(await rig.files.sha256(book));
  });

  test('reaches no server, and goes to no other page', async () => {
    await rig.pdf.countPages(await put(rig, 'plain.pdf'));
    const [{ evaluate, props }] = webViews;
    const host = await startHost();

    const attempt = `fetch(${JSON.stringify(host.catalogUrl)}).then(() => 'reached', () => 'refused')`;
    expect(await evaluate(attempt).finally(host.close)).toBe('refused');

    const urls = [props.source.uri, host.catalogUrl, `${props.allowingReadAccessToURL}books/plain.pdf`];
    expect(urls.map((url) => props.onShouldStartLoadWithRequest({ url }))).toEqual([true, false, false]);
  });

  test('is mounted only for work, and replaces an older copy of itself once there is room', async () => {
    killEngine();
    const book = await put(rig, 'plain.pdf');
    await rig.files.write(internal('engine/older.html'), '');

    await rig.pdf.close(book);
    await rig.fillDisk();
    expect(await outcomeOf(rig.pdf.countPages(book))).toBe('full');
    expect(webViews.size).toBe(0);

    storage.freeBytes = 1e9;
    expect(await rig.pdf.countPages(book)).toBe(3);
    expect(await rig.files.list(internal('engine'))).toMatchObject([{ name: 'f00d.html' }]);
  });
});
