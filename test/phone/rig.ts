import { setCardMounted, setConnection, storage } from './doubles/io';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:http';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { createIo, createVolumes } from '@/platform/io';
import type { Rig } from '../contract/support';

/** The phone's adapters on its doubles. */
export function createRig(server?: string): Rig {
  const volumes = createVolumes();
  return {
    ...createIo(volumes),
    volumes,
    server,
    keepsCutBodies: Platform.OS === 'android',
    load: async (uri) =>
      uri.startsWith('file:')
        ? readFileSync(fileURLToPath(uri))
        : once(get(uri, { agent: false }), 'response'),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    setCardMounted,
    setOnline: async (online) => setConnection(online ? 'wifi' : 'none'),
    fillDisk: async () => void (storage.freeBytes = 2_000_000),
  };
}
