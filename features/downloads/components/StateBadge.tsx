import { Badge, type IconName, type Tone } from '@/shared';
import type { BookView, DisplayState } from '../lib';
import { useBookText } from '../strings/book';
import { percentOf } from '../wording/progress';

export const STATE_LOOKS: Record<DisplayState, { tone: Tone; icon?: IconName }> = {
  not_downloaded: { tone: 'neutral' },
  queued: { tone: 'neutral', icon: 'clock' },
  waiting_move: { tone: 'neutral', icon: 'clock' },
  waiting_connection: { tone: 'warning', icon: 'cloud-off' },
  waiting_wifi: { tone: 'warning', icon: 'wifi' },
  waiting_card: { tone: 'warning', icon: 'hard-drive' },
  downloading: { tone: 'accent' },
  checking: { tone: 'accent', icon: 'shield' },
  extracting: { tone: 'accent', icon: 'package' },
  paused: { tone: 'warning', icon: 'pause' },
  ready: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  corrupt: { tone: 'danger', icon: 'alert-triangle' },
  missing: { tone: 'warning', icon: 'hard-drive' },
};

export function StateBadge({ view, testID }: { view: BookView; testID?: string }) {
  const t = useBookText();
  const label = t(view.state, { percent: percentOf(view.bytesDone, view.bytesTotal) });
  return <Badge testID={testID} label={label} {...STATE_LOOKS[view.state]} />;
}
