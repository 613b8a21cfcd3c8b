import { useMemo } from 'react';
import { Text as Run, View } from 'react-native';
import { useCommonText } from '@/lib/i18n';
import { TapCard, Text } from '@/shared';
import { space, themedStyles } from '@/theme';
import type { Hit } from '../lib/findings';
import { snippetOf } from '../lib/matches';

interface HitCardProps {
  hit: Hit;
  query: string;
  namesBook: boolean;
  onPress(): void;
}

export function HitCard({ hit: { book, page, text }, query, namesBook, onPress }: HitCardProps) {
  const common = useCommonText();
  const styles = useStyles();
  const { before, match, after } = useMemo(() => snippetOf(text, query), [text, query]);
  const place = common('page', { page });
  return (
    <TapCard testID="search-hit" onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="book" numberOfLines={1} style={styles.title}>
          {namesBook ? book.title : place}
        </Text>
        {namesBook && (
          <Text variant="caption" color="muted">
            {place}
          </Text>
        )}
      </View>
      <Text variant="small" color="muted" align="natural" numberOfLines={3} plain={before + match + after}>
        {before}
        {/* Colour alone: a change of weight inside an Arabic word would break its joins. */}
        <Run testID="search-match" style={styles.match}>
          {match}
        </Run>
        {after}
      </Text>
    </TapCard>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.xs, marginBottom: space.sm, paddingVertical: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  match: { borderRadius: 3, color: colors.onAccent, backgroundColor: colors.accent },
}));
