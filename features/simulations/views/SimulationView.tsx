import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useCommonText } from '@/lib/i18n';
import { BackArrow, Button, EmptyState, goToTab, IconButton, Text } from '@/shared';
import { space, themedStyles } from '@/theme';
import { Stage } from '../components/Stage';
import { useSimulations } from '../hooks/useSimulations';
import { useText } from '../strings';

/** Its bar is thinner than other screens', to leave a phone in landscape room to play. */
export function SimulationView() {
  const t = useText();
  const common = useCommonText();
  const styles = useStyles();
  const { simulationId } = useLocalSearchParams<{ simulationId: string }>();
  const simulation = useSimulations().find(({ id }) => id === simulationId);
  const [reloads, setReloads] = useState(0);

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={styles.bar}>
        <BackArrow tone="plain" />
        <Text
          variant="book"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {simulation?.title ?? common('simulations')}
        </Text>
        {simulation && (
          <IconButton icon="rotate-cw" label={t('reload')} onPress={() => setReloads(reloads + 1)} />
        )}
      </View>
      {simulation ? (
        <Stage key={reloads} simulation={simulation} />
      ) : (
        <EmptyState icon="compass" title={t('unknown')}>
          <Button label={t('showAll')} onPress={() => goToTab('simulations')} />
        </EmptyState>
      )}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  title: { flex: 1 },
}));
