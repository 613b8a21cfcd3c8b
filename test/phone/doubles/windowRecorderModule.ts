import fs from 'node:fs';

export const screenState = { consents: true, onCall: false, failed: false, movie: null };

/** As on both systems, it makes no folder, and the file lacks its index until it is stopped. */
export const windowRecorder = {
  async start(path, quality) {
    if (!screenState.consents) return false;
    fs.writeFileSync(path, 'video '.repeat(1000), { flag: 'wx' });
    screenState.movie = { path, quality };
    return true;
  },
  async stop() {
    const { path } = screenState.movie;
    screenState.movie = null;
    if (screenState.failed) throw new Error('stop failed.');
    fs.appendFileSync(path, 'moov');
  },
  hasFailed: () => screenState.failed,
  isOnCall: () => screenState.onCall,
};
