import { createIo, createVolumes } from '@/platform/io.web';
import { external, internal, type Rig, type Suite } from '../support';

const browserVolumes = createVolumes();
const slot = new EventTarget();
let mounted = true;

/** The browser's own volume, and a second folder that plays a card. */
const volumes = {
  async list() {
    const [own] = await browserVolumes.list();
    return mounted ? [own, { ...own, root: 'external', location: 'card' }] : [own];
  },
  locate: async (root) => (root === 'external' && mounted ? 'card' : browserVolumes.locate(root)),
  subscribe(onChange) {
    slot.addEventListener('change', onChange);
    return () => slot.removeEventListener('change', onChange);
  },
};

export const rig: Rig = {
  ...createIo(volumes),
  volumes,
  server: window.replyServer,
  keepsCutBodies: true,
  load: async (uri) => (await fetch(uri)).bytes(),
  sha256: async (bytes) =>
    Array.from(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join(''),
  setCardMounted(value) {
    mounted = value;
    slot.dispatchEvent(new Event('change'));
  },
  setOnline: window.setOnline,
  fillDisk: async () => window.setQuota((await navigator.storage.estimate()).usage + 2_000_000),
};

/** Lets the runner call these suites' cases, each on empty storage. */
export function offerCases<R>(suites: Record<string, Suite<R>>, subject: R) {
  window.runCase = async (suite, title) => {
    mounted = true;
    await window.setQuota();
    await Promise.all([internal(''), external('')].map(rig.files.remove));
    await suites[suite][title](subject);
  };
}
