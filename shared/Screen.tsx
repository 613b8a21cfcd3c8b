import { router } from 'expo-router';
import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/lib/i18n';
import { size, space, themedStyles } from '@/theme';
import { BackArrow } from './BackArrow';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsShort } from './useIsShort';

/** True for screens under the floating tab bar. */
export const InTabsContext = createContext(false);

/**
 * The content's width, and the padding for a list's `contentContainerStyle` that centres it and keeps
 * it clear of notches, the home bar and the tab bar.
 */
export function useContentFrame(maxWidth: number = size.column) {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const inTabs = useContext(InTabsContext);
  const side = Math.max(space.lg + Math.max(insets.left, insets.right), (window.width - maxWidth) / 2);
  const paddingBottom = insets.bottom + space.xl + (inTabs ? size.tabBar + space.md : 0);
  return { width: window.width - 2 * side, padding: { paddingHorizontal: side, paddingBottom } };
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** A tab gets a large title and the way to Settings; a pushed screen gets the way back. */
export function Screen({ title, subtitle, actions, maxWidth, children }: ScreenProps) {
  const t = useCommonText();
  const styles = useStyles();
  const inTabs = useContext(InTabsContext);
  const short = useIsShort();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentFrame(maxWidth).padding;
  return (
    <View role="main" style={[styles.screen, { paddingTop: top }]}>
      <View style={[styles.header, short && styles.tight, { paddingHorizontal }]}>
        {!inTabs && <BackArrow />}
        <View style={styles.titles}>
          <Text
            variant={inTabs && !short ? 'display' : 'title'}
            role="heading"
            numberOfLines={inTabs ? 1 : 2}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant="small" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
        {inTabs && (
          <IconButton
            icon="settings"
            tone="card"
            label={t('settings')}
            onPress={() => router.navigate('/settings')}
          />
        )}
      </View>
      {children}
    </View>
  );
}

/** A screen whose few blocks scroll together. Long lists use `Screen` with `useContentFrame`. */
export function ScrollScreen({ children, ...screen }: ScreenProps) {
  const styles = useStyles();
  const { padding } = useContentFrame(screen.maxWidth);
  return (
    <Screen {...screen}>
      <ScrollView contentContainerStyle={[styles.blocks, padding]} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.lg },
  tight: { gap: space.sm, paddingVertical: space.sm },
  titles: { flex: 1 },
  blocks: { flexGrow: 1, gap: space.xl },
}));
