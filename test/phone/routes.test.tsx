import './doubles/views';
import { webViews } from './doubles/engine';
import './doubles/media';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runInThisContext } from 'node:vm';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { ServicesContext } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import { createServices } from '@/platform';
import { makePdf, makeRar, startHost } from '@/test/host';
import { noteRecord } from '@/test/support/noteRecord';
import { routePaths } from '@/test/support/routePaths';

// The engine's page runs in Chromium; a simulation's site is never loaded.
jest.mock('@/features/simulations/components/Frame', () => ({ Frame: 'Frame' }));

const PATHS = routePaths({ bookId: 'science', noteId: 'note', simulationId: 'g6-density' });
const press = async (finding) => fireEvent.press(await finding);

configure({ asyncUtilTimeout: 30_000 });

let host;
beforeAll(async () => (host = await startHost()));
afterAll(() => host.close());

test('on the phone services, a RAR becomes an open book and every route renders', async () => {
  globalThis.fetch = runInThisContext('fetch');
  const pdf = makePdf({ pages: 3 });
  host.publish({ id: 'science', title: 'Science 1', format: 'rar', file: makeRar(5, { 'book.pdf': pdf }) });
  const services = createServices({ catalogUrl: host.catalogUrl });
  await services.keyValue.setItem('kurrasa:note:note', JSON.stringify(noteRecord()));
  const complaints = jest.spyOn(console, 'error');
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('app')} location="/" />
    </ServicesContext>,
  );
  // The screens follow real files and sockets, whose events no test can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  await press(screen.findByTestId('grade-5'));
  await screen.findByText('No books yet');
  await press(screen.findByTestId('tab-downloads'));
  await press(screen.findByRole('button', { name: /^Download.*Science/ }));
  await waitFor(() => expect(screen.getByTestId('state-science').props.children).toBe('Ready'));

  router.navigate('/reader/science?page=2');
  await screen.findByTestId('page-indicator');
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
  const shown = await waitFor(() =>
    screen.root.find(({ type, props }) => type === 'Pdf' && props.page === 2),
  );
  expect(readFileSync(fileURLToPath(shown.props.source.uri)).equals(pdf)).toBe(true);

  router.navigate('/library');
  await press(screen.findByTestId('search-inside'));
  fireEvent.changeText(screen.getByTestId('search-input'), 'page 3');
  await screen.findByTestId('search-hit');

  for (const language of ['en', 'ar'] as const) {
    await settingsOf(services).change({ language });
    for (const path of PATHS) {
      router.replace(path);
      await screen.findAllByRole('heading');
      expect([path, ...complaints.mock.calls]).toEqual([path]);
    }
  }
  // An idle engine would keep its timers for two minutes.
  webViews.forEach((view) => view.kill());
}, 300_000);
