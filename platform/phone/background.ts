import { AppState, PermissionsAndroid, Platform } from 'react-native';
import service from 'react-native-background-actions';
import { delay } from '@/lib/delay';
import type { Background, ProgressNotice } from '@/lib/services';

/** Android drops notifications that change several times a second. */
const REFRESH_MS = 1000;
/** Android 15 ends a data sync service after six hours, and the library does not pass that on. */
const LONGEST_RUN_MS = 5.9 * 60 * 60 * 1000;

const notificationOf = ({ title, detail, progress }: ProgressNotice) => ({
  taskTitle: title,
  taskDesc: detail,
  progressBar: { max: 100, value: Math.floor(progress * 100) },
});

/**
 * On Android, a foreground service whose task holds a wake lock and keeps JavaScript timers running.
 * On iOS, half a minute in which to hand the transfers to the system.
 */
export function createBackground(): Background {
  let notice: ProgressNotice | null = null;
  let running = false;
  let endsAt = 0;
  let permission: Promise<unknown> | undefined;

  /** The service ends when this returns. Stopping it from outside can crash an Android app that just started it. */
  async function showNotices() {
    try {
      let shown: ProgressNotice | undefined;
      for (;;) {
        await delay(REFRESH_MS);
        if (!notice || Date.now() > endsAt) break;
        if (notice !== shown) await service.updateNotification(notificationOf((shown = notice)));
      }
    } catch (error) {
      console.warn('The download notification could not be shown.', error);
    }
    running = false;
  }

  async function startIfWanted() {
    // Android refuses a service that is started from the background.
    if (!notice || running || AppState.currentState !== 'active') return;
    running = true;
    endsAt = Date.now() + LONGEST_RUN_MS;
    try {
      await service.start(showNotices, {
        ...notificationOf(notice),
        taskName: 'downloads',
        taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
        foregroundServiceType: ['dataSync'],
      });
    } catch (error) {
      running = false;
      return console.warn('Downloads will stop when the screen goes off.', error);
    }
    // The service runs whatever the answer; only its notification is hidden.
    if (Platform.OS === 'android' && Platform.Version >= 33) {
      permission ??= PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
  }

  service.on('expiration', () => (endsAt = 0));
  AppState.addEventListener('change', startIfWanted);

  return {
    keepAlive(next) {
      notice = next;
      void startIfWanted();
    },
    isSuspending: () => Platform.OS === 'ios' && AppState.currentState === 'background',
    subscribe(onChange) {
      const subscription = AppState.addEventListener('change', onChange);
      return () => subscription.remove();
    },
  };
}
