import './doubles/views';
import { createRig } from './rig';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useCatalogSync } from '@/features/catalog';
import { downloadsOf, DownloadsView, useDownloadQueue } from '@/features/downloads';
import { i18n } from '@/lib/i18n';
import { ServicesContext, TransferError } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import { createCatalogClient } from '@/platform/catalogClient';
import { catalogRecord } from '@/test/support/catalogRecord';
import { memoryKeyValue } from '@/test/support/memoryKeyValue';

configure({ asyncUtilTimeout: 20_000 });

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** Waits for its first byte until it is aborted. */
const silentTransfer = {
  streams: false,
  fetchRange: ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(new TransferError('aborted')))),
};

function Tab() {
  useCatalogSync();
  useDownloadQueue();
  return <DownloadsView />;
}

async function show(catalog) {
  const rig = createRig();
  const background = { ...rig.background, keepAlive: jest.fn() };
  const services = {
    ...rig,
    pdf: { warmUp: async () => {} },
    catalog,
    background,
    keyValue: memoryKeyValue(),
    transfer: silentTransfer,
  };
  await settingsOf(services).change({ gradeId: '5' });
  render(
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <Tab />
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  await act(() => downloadsOf(services).start());
  return services;
}

const tapAt = (button, ms: number) =>
  act(async () => {
    const clock = jest.spyOn(performance, 'now').mockReturnValue(ms);
    fireEvent.press(button);
    clock.mockImplementation(Date.now);
  });

afterEach(() => act(() => i18n.changeLanguage('en')));

it.each([
  ['This build has no catalog address', null],
  ['The catalog address is not secure', createCatalogClient('http://books.example/catalog.json')],
])('says plainly: %s', async (title, catalog) => {
  const fetching = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request is expected.'));
  await show(catalog);
  expect(await screen.findByText(title)).toBeVisible();
  expect(fetching).not.toHaveBeenCalled();
});

it('refreshes on a pull, survives a burst of taps, and keeps the app alive until a pause', async () => {
  const records = [];
  const services = await show({
    fetch: async () => ({ url: 'https://books.example/', body: JSON.stringify(records) }),
  });
  const notice = () => services.background.keepAlive.mock.lastCall[0];
  await screen.findByText('No books for this grade');

  records.push(catalogRecord({ id: 'math' }));
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  const button = await screen.findByRole('button', { name: 'Download Math 1' });
  await tapAt(button, 0);
  await screen.findByText('Downloading 0%');

  expect(button).toHaveAccessibleName('Pause Math 1');
  for (const ms of [200, 400]) await tapAt(button, ms);
  expect(notice()).toEqual({ title: 'Downloading 1 book', detail: '0% of 1 MB', progress: 0 });
  await act(() => i18n.changeLanguage('ar'));
  expect(notice().title).toBe('جارٍ تنزيل كتاب واحد');

  await tapAt(button, 800);
  await waitFor(() => expect(notice()).toBeNull());
});
