const LOCK = 'kurrasa';
const DISPLACED = 'kurrasa:displaced';

let held: Promise<boolean> | undefined;

/** A reload ends the tab's downloads and writes as a kill would, which the app is built to survive. */
function giveWay(): void {
  sessionStorage.setItem(DISPLACED, 'yes');
  location.reload();
}

/**
 * Two tabs would overwrite each other's records, so the newest takes the data over. False, once, in a
 * tab that has just given way.
 */
export async function claimData(): Promise<boolean> {
  if (sessionStorage.getItem(DISPLACED)) {
    sessionStorage.removeItem(DISPLACED);
    return false;
  }
  return (held ??= new Promise((resolve) => {
    const holdForGood = () => new Promise(() => resolve(true));
    navigator.locks.request(LOCK, { steal: true }, holdForGood).catch(giveWay);
  }));
}
