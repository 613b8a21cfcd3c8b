import NetInfo from '@react-native-community/netinfo';
import type { Network } from '@/lib/services';
import { trackConnection } from '../connection';

/** Until the system has answered, no one is told they are offline and no mobile data is spent unasked. */
const UNKNOWN = { online: true, metered: true };

export function createNetwork(): Network {
  // Left alone, NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return trackConnection(UNKNOWN, (report) =>
    NetInfo.addEventListener(({ isConnected, details }) =>
      report({ online: isConnected !== false, metered: details?.isConnectionExpensive ?? false }),
    ),
  );
}
