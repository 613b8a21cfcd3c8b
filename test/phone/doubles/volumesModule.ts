import { EventEmitter } from 'node:events';
import { storage } from './storage';

const slot = new EventEmitter();
let mounted = true;

export function setCardMounted(value) {
  mounted = value;
  slot.emit('change');
}

/** iOS has no such module. It gets this one too, so that the same cases can use two roots on both systems. */
export const externalVolumes = {
  async list() {
    const { freeBytes, totalBytes } = storage;
    return [
      { path: '/storage/emulated/0', removable: false, mounted: true, freeBytes, totalBytes },
      { path: storage.card, removable: true, mounted, freeBytes, totalBytes },
    ];
  },
  addListener(event, listener) {
    slot.on(event, listener);
    return { remove: () => slot.off(event, listener) };
  },
};
