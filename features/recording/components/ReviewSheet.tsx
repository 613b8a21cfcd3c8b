import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Player } from '@/features/notes';
import { formatClock, joinFacts, useCommonText } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { ask, Button, Sheet, showFailure, toast } from '@/shared';
import { space } from '@/theme';
import { takesOf } from '../lib/stores';
import type { FinishedTake } from '../lib/takes';
import { useText } from '../strings';

/** Closing the sheet saves, so that only a confirmed Discard loses a lesson. */
export function ReviewSheet({ take }: { take: FinishedTake }) {
  const t = useText();
  const common = useCommonText();
  const services = useServices();
  const takes = takesOf(services);
  const [busy, setBusy] = useState(false);

  const oneAtATime = (action: () => Promise<void>) => () => {
    if (busy) return;
    setBusy(true);
    action()
      .catch(showFailure)
      .finally(() => setBusy(false));
  };

  const keep = () => takes.keep(take).then(() => toast(t('saved')));
  const save = oneAtATime(keep);
  // On a full disk the user must be able to get past the sheet to free some space.
  const close = oneAtATime(() => keep().finally(() => takes.withdraw(take)));
  const share = oneAtATime(() => services.sharer.shareFile(take.file, `${take.title} ${take.book.title}`));
  const discard = oneAtATime(async () => {
    const confirmed = await ask({
      title: t('discardTitle'),
      message: t('discardMessage'),
      choices: [{ answer: 'discard', label: t('discard'), tone: 'danger' }],
    });
    if (confirmed) await takes.discard(take);
  });

  const buttons = (
    <>
      <Button icon="check" label={t('saveToNotes')} onPress={save} />
      <View style={styles.pair}>
        <Button icon="share-2" tone="card" label={common('share')} onPress={share} style={styles.half} />
        <Button icon="trash-2" tone="danger" label={t('discard')} onPress={discard} style={styles.half} />
      </View>
    </>
  );

  return (
    <Sheet
      title={t('reviewTitle')}
      subtitle={joinFacts(
        formatClock(take.durationSec),
        common('page', { page: take.page }),
        take.book.title,
      )}
      onClose={close}
      footer={buttons}
    >
      <Player file={take.file} picture={take.picture} hasVideo={take.hasVideo} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: '40%' },
});
