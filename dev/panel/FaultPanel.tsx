import { useSelector } from '@legendapp/state/react';
import { useState } from 'react';
import { Banner, Button, Icon, Sheet, showFailure, Tap } from '@/shared';
import { radius, space, themedStyles } from '@/theme';
import type { Card } from '../card/card';
import { AT_REST, switches } from '../switches';
import { CardGroup } from './CardGroup';
import { DownloadGroups } from './DownloadGroups';
import { useHostSwitches } from './useHostSwitches';

/** A handle in the screen's side margin, amber while any fault is on, and the sheet that it opens. */
export function FaultPanel({ card }: { card: Card }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const current = useSelector(switches.get);
  const host = useHostSwitches(current);
  const atRest = JSON.stringify(current) === JSON.stringify(AT_REST);

  const reset = () => switches.change(AT_REST).catch(showFailure);
  return (
    <>
      <Tap
        testID="fault-panel"
        aria-label="Fault panel"
        aria-busy={host === 'sending'}
        onPress={() => setOpen(true)}
        style={[styles.handle, !atRest && styles.armed]}
      >
        <Icon name="zap" size={12} color={atRest ? 'muted' : 'card'} />
      </Tap>
      {open && (
        <Sheet
          title="Fault panel"
          subtitle="Only in development builds"
          onClose={() => setOpen(false)}
          footer={
            <Button
              label="Clear all faults"
              icon="rotate-ccw"
              disabled={atRest}
              onPress={reset}
              style={styles.reset}
            />
          }
        >
          {host === 'unreachable' && (
            <Banner
              tone="warning"
              icon="alert-triangle"
              message="The stand-in host is not answering. Start it with npm run dev."
            />
          )}
          <DownloadGroups />
          <CardGroup card={card} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: '30%',
    end: 0,
    width: space.lg - 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopStartRadius: radius.sm,
    borderBottomStartRadius: radius.sm,
    backgroundColor: colors.line,
  },
  armed: { backgroundColor: colors.warning },
  reset: { marginTop: space.md },
}));
