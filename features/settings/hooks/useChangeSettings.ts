import { useServices } from '@/lib/services';
import { settingsOf, type Settings } from '@/lib/settings';
import { showFailure } from '@/shared';

/** Saves a change, then calls `onSaved`. A failed save is shown. */
export function useChangeSettings() {
  const settings = settingsOf(useServices());
  return (patch: Partial<Settings>, onSaved?: () => void) =>
    void settings.change(patch).then(onSaved, showFailure);
}
