import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme';
import { useFill, type Tone } from './fills';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useIsShort } from './useIsShort';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  const { ink, surface } = useFill(tone);
  const sheet = useFill('card').surface;
  const short = useIsShort();
  return (
    <View style={[styles.block, short && styles.tight]}>
      {!short && (
        <View style={styles.art}>
          <View style={[styles.leaf, styles.behind, sheet]} />
          <View style={[styles.leaf, surface]}>
            <Icon name={icon} size={30} color={ink} />
          </View>
        </View>
      )}
      <Text variant="title" align="center" role="heading" aria-level={2} maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
      {message && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  tight: { paddingVertical: space.sm },
  art: { alignSelf: 'center', marginBottom: space.lg },
  leaf: { width: 78, height: 104, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
  behind: { position: 'absolute', transform: [{ translateX: 14 }, { rotate: '10deg' }] },
  actions: { alignSelf: 'center', minWidth: 160, maxWidth: '100%', gap: space.sm, marginTop: space.lg },
});
