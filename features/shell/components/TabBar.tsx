import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useWindowDimensions, View } from 'react-native';
import Animated, { clamp, Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDownloadCount } from '@/features/downloads';
import { useCommonText, useIsRtl } from '@/lib/i18n';
import { Icon, Tap, Text } from '@/shared';
import { motion, radius, size, space, themedStyles } from '@/theme';
import { useText } from '../strings';

export const TABS = [
  { name: 'library', icon: 'book-open' },
  { name: 'downloads', icon: 'download' },
  { name: 'notes', icon: 'edit-3' },
  { name: 'simulations', icon: 'aperture' },
] as const;

/** Any narrower, and the longest name would touch the pill's edge. */
const MIN_WIDTH = 312;
const MAX_WIDTH = 440;
const BORDER = 1;
const SLIDE = { duration: motion.slide, easing: Easing.out(Easing.cubic) };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useText();
  const common = useCommonText();
  const styles = useStyles();
  const downloadsInProgress = useDownloadCount();
  const width = clamp(useWindowDimensions().width - 2 * space.md, MIN_WIDTH, MAX_WIDTH);
  const slot = (width - 2 * (space.xs + BORDER)) / TABS.length;
  const shift = state.index * slot * (useIsRtl() ? -1 : 1);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(shift, SLIDE) }] }));

  return (
    <View role="navigation" style={[styles.stage, { bottom: insets.bottom + space.md }]}>
      <View role="tablist" aria-label={t('sections')} style={[styles.bar, { width }]}>
        <View style={styles.rail}>
          <Animated.View style={[styles.pill, { width: slot }, slide]} />
        </View>
        {TABS.map(({ name, icon }, index) => {
          const color = index === state.index ? 'onSolid' : 'muted';
          const total = name === 'downloads' ? downloadsInProgress : 0;
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={index === state.index}
              aria-label={total > 0 ? t('tabWithCount', { tab: common(name), total }) : common(name)}
              testID={`tab-${name}`}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} color={color} />
              <Text variant="caption" color={color} align="center" numberOfLines={1} allowFontScaling={false}>
                {common(name)}
              </Text>
              {total > 0 && (
                <View style={styles.count}>
                  <Text variant="caption" color="onAccent" align="center" allowFontScaling={false}>
                    {String(total)}
                  </Text>
                </View>
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { position: 'absolute', start: 0, end: 0, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    height: size.tabBar,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: BORDER,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  rail: { position: 'absolute', inset: space.xs, flexDirection: 'row' },
  pill: { borderRadius: radius.pill, backgroundColor: colors.solid },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.pill },
  count: {
    position: 'absolute',
    top: space.xs,
    start: '54%',
    minWidth: 20,
    paddingHorizontal: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
