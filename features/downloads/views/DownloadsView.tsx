import { useSelector } from '@legendapp/state/react';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalogOf } from '@/features/catalog';
import { formatGrade, useCommonText } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { useSetting } from '@/lib/settings';
import { IconButton, Overline, Screen, Segments, useCardColumns } from '@/shared';
import { size, space } from '@/theme';
import { BookOptions } from '../components/BookOptions';
import { BookRow } from '../components/BookRow';
import { CatalogNotices } from '../components/CatalogNotices';
import { NoBooks } from '../components/NoBooks';
import { SummaryCard } from '../components/SummaryCard';
import { useCatalogRefresh } from '../hooks/useCatalogRefresh';
import { OTHER_GRADES, useListedBooks } from '../hooks/useListedBooks';
import { useListText } from '../strings/list';

const keyOf = (row: string) => `row:${row}`;
const typeOf = (row: string) => (row === OTHER_GRADES ? 'heading' : 'book');
const spanOf = (layout: { span?: number }, row: string, _index: number, columns: number) => {
  layout.span = row === OTHER_GRADES ? columns : 1;
};
// The two tabs share rows, so following one of them would scroll the tabs out of view.
const STAY_PUT = { disabled: true };

export function DownloadsView() {
  const t = useListText();
  const common = useCommonText();
  const catalog = catalogOf(useServices());
  const known = useSelector(() => catalog.isKnown());
  const gradeId = useSetting('gradeId');
  const columns = useCardColumns();
  const { refreshing, refresh } = useCatalogRefresh();
  const { tab, chooseTab, bookIds, rows, newCount } = useListedBooks(gradeId);
  const [optionsFor, setOptionsFor] = useState<string | null>(null);

  const renderRow = useCallback(
    ({ item }: { item: string }) =>
      item === OTHER_GRADES ? (
        <View style={styles.heading}>
          <Overline>{t('otherGrades')}</Overline>
        </View>
      ) : (
        <View style={styles.cell}>
          <BookRow bookId={item} gradeId={gradeId} onOptions={setOptionsFor} />
        </View>
      ),
    [t, gradeId],
  );

  const header = (
    <View style={styles.header}>
      {known && (
        <>
          <Segments
            kind="tab"
            label={t('show')}
            value={tab}
            onChange={chooseTab}
            options={[
              { value: 'all', label: t('all') },
              { value: 'new', label: newCount > 0 ? t('newWithCount', { total: newCount }) : t('new') },
            ]}
          />
          <CatalogNotices />
        </>
      )}
      {rows.length > 0 && <SummaryCard bookIds={bookIds} />}
      {bookIds.length === 0 && <NoBooks tab={tab} onRefresh={refresh} />}
    </View>
  );

  return (
    <Screen
      title={common('downloads')}
      subtitle={gradeId ? formatGrade(gradeId) : undefined}
      maxWidth={size.grid}
      actions={
        <IconButton
          icon="refresh-cw"
          tone="card"
          label={t('refresh')}
          disabled={refreshing}
          onPress={refresh}
        />
      }
    >
      <FlashList
        key={columns.numColumns}
        {...columns}
        testID="downloads-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        overrideItemLayout={spanOf}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={[columns.ListHeaderComponentStyle, rows.length === 0 && styles.fill]}
        maintainVisibleContentPosition={STAY_PUT}
        refreshing={refreshing}
        onRefresh={refresh}
      />
      {optionsFor !== null && <BookOptions bookId={optionsFor} onClose={() => setOptionsFor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  header: { flexGrow: 1, gap: space.md, paddingBottom: space.md },
  cell: { flexGrow: 1, paddingBottom: space.md },
  heading: { paddingTop: space.md, paddingBottom: space.sm },
});
