import type { Network } from '@/lib/services';
import { trackConnection } from '@/platform/connection';
import { switches } from './switches';

/** The device's connection, which the panel can take away or mark as mobile data. */
export function switchedNetwork(device: Network): Network {
  const read = () => ({
    online: device.current().online && !switches.get().offline,
    metered: device.current().metered || switches.get().mobileData,
  });
  return trackConnection(read(), (report) => {
    const onChange = () => report(read());
    device.subscribe(onChange);
    switches.subscribe(['offline', 'mobileData'], onChange);
  });
}
