import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useCommonText } from '@/lib/i18n';
import { useConnection } from '@/lib/services';
import { Button, EmptyState, Spinner, Text } from '@/shared';
import { space, themedStyles } from '@/theme';
import type { Simulation } from '../lib/simulations';
import { useText } from '../strings';
import { Frame } from './Frame';
import { NeedsConnection } from './NeedsConnection';

/** A simulation with its loading, error and offline states. Once loaded it runs on without a connection. */
export function Stage({ simulation }: { simulation: Simulation }) {
  const t = useText();
  const common = useCommonText();
  const styles = useStyles();
  const { online } = useConnection();
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  // What failed for want of a connection loads by itself when one returns.
  if (!online && state === 'failed') setState('loading');

  const notice = !online ? (
    <NeedsConnection />
  ) : state === 'failed' ? (
    <EmptyState icon="cloud-off" tone="warning" title={t('failed')} message={t('failedMessage')}>
      <Button label={common('retry')} icon="refresh-cw" onPress={() => setState('loading')} />
    </EmptyState>
  ) : (
    <>
      <Spinner size={32} color="accent" />
      <Text color="muted" align="center">
        {t('opening')}
      </Text>
    </>
  );

  return (
    <View style={styles.stage}>
      {(state === 'loaded' || (state === 'loading' && online)) && (
        <Frame
          url={simulation.url}
          title={simulation.title}
          onLoad={() => setState((now) => (now === 'loading' ? 'loaded' : now))}
          onFail={() => setState('failed')}
        />
      )}
      {state !== 'loaded' && (
        <ScrollView style={styles.cover} contentContainerStyle={styles.notice}>
          {notice}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1 },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
  notice: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
}));
