import { StyleSheet, View } from 'react-native';
import { formatGrade, useCommonText } from '@/lib/i18n';
import { useConnection } from '@/lib/services';
import { useSetting } from '@/lib/settings';
import { ScrollScreen, Text } from '@/shared';
import { size, space } from '@/theme';
import { NeedsConnection } from '../components/NeedsConnection';
import { SimulationGroup } from '../components/SimulationGroup';
import { useSimulations } from '../hooks/useSimulations';
import { SUBJECTS } from '../lib/simulations';
import { useText } from '../strings';

export function SimulationsView() {
  const t = useText();
  const common = useCommonText();
  const gradeId = useSetting('gradeId');
  const { online } = useConnection();
  const ofGrade = useSimulations().filter((one) => one.gradeId === gradeId);

  return (
    <ScrollScreen
      title={common('simulations')}
      subtitle={gradeId ? formatGrade(gradeId) : undefined}
      maxWidth={size.grid}
    >
      {online ? (
        <>
          <View style={styles.subjects}>
            {SUBJECTS.map((subject) => (
              <View key={subject} style={styles.subject}>
                <SimulationGroup
                  label={t(subject)}
                  simulations={ofGrade.filter((one) => one.subject === subject)}
                />
              </View>
            ))}
          </View>
          <Text variant="caption" color="muted" align="center">
            {t('credit')}
          </Text>
        </>
      ) : (
        <NeedsConnection />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  subjects: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xl, columnGap: space.md },
  subject: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
});
