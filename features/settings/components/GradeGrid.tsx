import { View } from 'react-native';
import { GRADE_IDS, type GradeId } from '@/lib/grades';
import { formatGrade } from '@/lib/i18n';
import { Icon, TapCard, Text } from '@/shared';
import { space, themedStyles } from '@/theme';
import { useText } from '../strings';

interface GradeGridProps {
  chosen: GradeId | null;
  onChoose(gradeId: GradeId): void;
}

export function GradeGrid({ chosen, onChoose }: GradeGridProps) {
  const t = useText();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {GRADE_IDS.map((id) => {
        const current = id === chosen;
        const ink = current ? 'onSolid' : 'text';
        return (
          <TapCard
            key={id}
            testID={`grade-${id}`}
            aria-label={formatGrade(id)}
            accessibilityState={{ selected: current }}
            onPress={() => onChoose(id)}
            style={[styles.tile, id === 'kg' && styles.wide, current && styles.current]}
          >
            {id === 'kg' ? (
              <>
                <Icon name="sun" size={22} color={current ? ink : 'accent'} />
                <Text variant="title" color={ink} maxFontSizeMultiplier={1.4}>
                  {formatGrade(id)}
                </Text>
              </>
            ) : (
              <>
                <Text variant="caption" color={current ? ink : 'muted'}>
                  {t('grade')}
                </Text>
                <Text variant="display" color={ink} maxFontSizeMultiplier={1.4}>
                  {id}
                </Text>
              </>
            )}
          </TapCard>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexBasis: '28%',
    flexGrow: 1,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
  },
  wide: { flexBasis: '100%', flexDirection: 'row', gap: space.md, minHeight: 68 },
  current: { backgroundColor: colors.solid, borderColor: colors.solid },
}));
