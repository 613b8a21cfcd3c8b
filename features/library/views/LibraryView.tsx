import { formatGrade, joinFacts, useCommonText } from '@/lib/i18n';
import { useSetting } from '@/lib/settings';
import { Button, EmptyState, goToTab, Screen, ScrollScreen } from '@/shared';
import { size } from '@/theme';
import { Bookcase } from '../components/Bookcase';
import { useShelf } from '../hooks/useShelf';
import { useText } from '../strings';

export function LibraryView() {
  const t = useText();
  const common = useCommonText();
  const gradeId = useSetting('gradeId');
  const shelf = useShelf(gradeId);
  const screen = {
    title: common('library'),
    subtitle: joinFacts(
      gradeId && formatGrade(gradeId),
      shelf.length > 0 && t('books', { count: shelf.length }),
    ),
    maxWidth: size.grid,
  };

  return shelf.length > 0 ? (
    <Screen {...screen}>
      <Bookcase key={gradeId} shelf={shelf} />
    </Screen>
  ) : (
    <ScrollScreen {...screen}>
      <EmptyState icon="book-open" title={t('emptyTitle')} message={t('empty')}>
        <Button icon="download" label={t('getBooks')} onPress={() => goToTab('downloads')} />
      </EmptyState>
    </ScrollScreen>
  );
}
