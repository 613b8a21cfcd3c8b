import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { ReadyBook } from '@/features/downloads';
import { useInkedPages } from '@/features/ink';
import { useNoteCounts } from '@/features/notes';
import { joinFacts, useCommonText } from '@/lib/i18n';
import type { OutlineEntry } from '@/lib/services';
import { Badge, EmptyState, GroupRow, Segments, Sheet, Spinner, Tap, Text } from '@/shared';
import { radius, size, space, themedStyles } from '@/theme';
import { sectionAt } from '../lib/pages';
import { useText } from '../strings';

const TABS = ['contents', 'myPages'] as const;
const DEEPEST_INDENT = 3;

interface ContentsSheetProps {
  book: ReadyBook;
  page: number;
  /** Null until known. */
  outline: readonly OutlineEntry[] | null;
  firstTab: (typeof TABS)[number];
  /** Also called with a page beyond the last, when it has ink. */
  onPick(page: number): void;
  onClose(): void;
}

/** The book's own contents, and the pages that have ink or notes. */
export function ContentsSheet(props: ContentsSheetProps) {
  const t = useText();
  const styles = useStyles();
  const [tab, setTab] = useState(props.firstTab);
  const options = TABS.map((value) => ({ value, label: t(value) }));
  return (
    <Sheet title={props.book.title} onClose={props.onClose} scroll={false}>
      <View style={styles.padded}>
        <Segments
          kind="tab"
          label={t('contents')}
          options={options}
          value={tab}
          onChange={(next) => setTab(next)}
        />
      </View>
      {tab === 'contents' ? <Outline {...props} /> : <MarkedPages {...props} />}
    </Sheet>
  );
}

function Outline({ outline, page, onPick }: ContentsSheetProps) {
  const t = useText();
  const styles = useStyles();
  if (!outline) return <Spinner />;
  if (outline.length === 0)
    return <Nothing icon="list" title={t('noContents')} message={t('noContentsMessage')} />;

  const current = sectionAt(outline, page);
  return (
    <FlashList
      data={outline}
      initialScrollIndex={Math.max(0, outline.findIndex((entry) => entry === current) - 4)}
      contentContainerStyle={styles.padded}
      renderItem={({ item }) => (
        <Tap onPress={() => onPick(item.page)} style={[styles.entry, item === current && styles.current]}>
          <View style={{ width: Math.min(item.depth, DEEPEST_INDENT) * space.lg }} />
          <Text
            variant={item.depth === 0 ? 'book' : 'body'}
            color={item === current ? 'accent' : 'text'}
            style={styles.title}
          >
            {item.title}
          </Text>
          <Text variant="small" color="muted" align="end" style={styles.number}>
            {String(item.page)}
          </Text>
        </Tap>
      )}
    />
  );
}

function MarkedPages({ book, onPick }: ContentsSheetProps) {
  const t = useText();
  const common = useCommonText();
  const inked = new Set(useInkedPages(book.bookId));
  const notes = useNoteCounts(book.bookId);
  const noted = [...notes.keys()].filter((page) => page <= book.pageCount);
  const isOrphan = (page: number) => page > book.pageCount;
  const pages = [...new Set([...inked, ...noted])].sort((a, b) => +isOrphan(b) - +isOrphan(a) || a - b);
  if (pages.length === 0) return <Nothing icon="edit-3" title={t('noMarks')} message={t('noMarksMessage')} />;

  return (
    <FlashList
      data={pages}
      renderItem={({ item: page }) => {
        const count = notes.get(page) ?? 0;
        return (
          <GroupRow
            label={common('page', { page })}
            value={joinFacts(inked.has(page) && t('marks'), count > 0 && t('notes', { count }))}
            onPress={() => onPick(page)}
          >
            {isOrphan(page) && <Badge tone="warning" icon="alert-triangle" label={t('orphaned')} />}
          </GroupRow>
        );
      }}
    />
  );
}

function Nothing(props: Parameters<typeof EmptyState>[0]) {
  return (
    <ScrollView>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  padded: { paddingHorizontal: space.lg, paddingBottom: space.md },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    padding: space.md,
    borderRadius: radius.md,
  },
  current: { backgroundColor: colors.accentWash },
  title: { flex: 1 },
  number: { minWidth: size.target },
}));
