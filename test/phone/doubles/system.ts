import { AppRegistry, AppState, DeviceEventEmitter, NativeModules } from 'react-native';

let connection;

export function setConnection(type: 'wifi' | 'cellular' | 'none') {
  const isConnected = type !== 'none';
  connection = {
    type,
    isConnected,
    details: isConnected ? { isConnectionExpensive: type === 'cellular' } : null,
  };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection);
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  DeviceEventEmitter.emit('appState.change', state);
}

AppState.addEventListener = (type, listener) => DeviceEventEmitter.addListener(`appState.${type}`, listener);

// Only the native halves are replaced, so these two libraries' own JavaScript runs.
Object.assign(NativeModules.RNCNetInfo, { configure() {}, getCurrentState: async () => connection });

/** `notification` is null while no service runs. */
export const foregroundService = { notification: null };

const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provide) => headlessTasks.set(name, provide()));

NativeModules.RNBackgroundActions = {
  addListener() {},
  removeListeners() {},
  async start(options) {
    if (AppState.currentState === 'background') throw new Error('ForegroundServiceStartNotAllowedException');
    foregroundService.notification = options;
    void headlessTasks.get(options.taskName)?.();
  },
  updateNotification: async (options) => void (foregroundService.notification = options),
  stop: async () => void (foregroundService.notification = null),
};
