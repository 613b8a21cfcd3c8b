import { View } from 'react-native';
import { Button, IconButton, Text } from '@/shared';
import { radius, space, themedStyles } from '@/theme';
import type { ReadAloud } from '../hooks/useReadAloud';
import { useText } from '../strings';

export function ReadAloudBar({ aloud }: { aloud: ReadAloud }) {
  const t = useText();
  const styles = useStyles();
  const { sentences, position, problem } = aloud;
  const total = sentences?.length ?? 0;

  function status(): string {
    if (problem) return t(problem);
    if (!sentences) return t('preparing');
    if (position !== null) return t('sentence', { position: position + 1, total });
    return total > 0 ? t('selected', { count: total }) : t('hint');
  }

  return (
    <View role="toolbar" aria-label={t('readAloud')} style={styles.bar}>
      <Text
        variant="small"
        color="onSolid"
        role={problem ? 'alert' : undefined}
        style={[styles.status, problem && styles.problem]}
      >
        {status()}
      </Text>
      <View style={styles.actions}>
        {aloud.current ? (
          <Button
            compact
            tone="card"
            icon="stop-circle"
            label={t('stop')}
            onPress={aloud.stop}
            style={styles.main}
          />
        ) : (
          <Button
            compact
            tone="card"
            icon="volume-2"
            label={t(total > 0 ? 'readAloud' : 'readPage')}
            disabled={!sentences || problem === 'no_text'}
            onPress={aloud.speak}
            style={styles.main}
          />
        )}
        <IconButton icon="x" color="onSolid" label={t('close')} onPress={aloud.close} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: 480,
    padding: space.sm,
    borderRadius: radius.sheet + 6,
    backgroundColor: colors.solid,
  },
  status: { flexGrow: 1, flexShrink: 1, flexBasis: 90, paddingStart: space.md, paddingEnd: space.sm },
  problem: { flexBasis: '100%', paddingVertical: space.sm },
  actions: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  main: { flexShrink: 1 },
}));
