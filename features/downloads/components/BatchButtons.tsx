import { useSelector } from '@legendapp/state/react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/lib/services';
import { Button, goToTab, IconButton, showFailure, type IconName, type Tone } from '@/shared';
import { space } from '@/theme';
import { useDownloadBooks } from '../hooks/useDownloadBooks';
import { useFirstTap } from '../hooks/useFirstTap';
import { downloadsOf, type BookView } from '../lib';
import { useListText } from '../strings/list';
import { wholeSize } from '../wording/progress';

interface BatchProps {
  bookIds: readonly string[];
  anyActive: boolean;
  anyPaused: boolean;
}

interface Offer {
  label: string;
  icon: IconName;
  tone: Tone;
  run(): Promise<void>;
}

const needsTap = (view: BookView | undefined) => view?.retryAt === null && !view.actions.includes('pause');

/** What can be done to the books together, the most useful first. */
function useOffers({ bookIds, anyActive, anyPaused }: BatchProps): Offer[] {
  const t = useListText();
  const downloads = downloadsOf(useServices());
  const download = useDownloadBooks();
  const size = useSelector(() => {
    const batch = downloads.planBatch(bookIds);
    const paused = new Set(downloads.pausedIds());
    return (
      batch.bookIds.some((id) => !paused.has(id) && needsTap(downloads.view(id))) && wholeSize(batch.bytes)
    );
  });

  const offers: Offer[] = [];
  if (size) {
    const run = () => download(downloads.planBatch(bookIds).bookIds);
    offers.push({ label: t('downloadAll', { size }), icon: 'download', tone: 'solid', run });
  }
  if (anyActive) offers.push({ label: t('pauseAll'), icon: 'pause', tone: 'soft', run: downloads.pauseAll });
  if (anyPaused) {
    const run = () => download(downloads.pausedIds());
    offers.push({ label: t('resumeAll'), icon: 'play', tone: 'solid', run });
  }
  return offers;
}

/** One line whatever it offers, so that the rows under it stay where they are. */
export const BatchButtons = memo(function BatchButtons(props: BatchProps) {
  const t = useListText();
  const [first, ...others] = useOffers(props);
  // The press is answered first, since a batch can name hundreds of books.
  const take = ({ run }: Offer) => void setTimeout(() => run().catch(showFailure));
  const onPress = useFirstTap(() => (first ? take(first) : goToTab('library')));
  return (
    <View style={styles.line}>
      <Button
        compact
        label={first?.label ?? t('toLibrary')}
        icon={others.length === 0 ? first?.icon : undefined}
        tone={first?.tone ?? 'soft'}
        onPress={onPress}
        style={styles.first}
      />
      {others.map((offer) => (
        <IconButton
          key={offer.icon}
          icon={offer.icon}
          label={offer.label}
          tone="soft"
          onPress={() => take(offer)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexBasis: 300,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  first: { flex: 1, paddingHorizontal: space.sm, paddingVertical: 2 },
});
