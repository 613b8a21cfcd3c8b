import { observable } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '@/lib/i18n';
import { motion, radius, size, space, themedStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsShort } from './useIsShort';
import { useBackKey } from './useBackKey';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Asked for by the close button, the backdrop, a pull down and the back key. */
  onClose(): void;
  /** Stays in view under the scrolling content, above the keyboard. On a short screen it scrolls too. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself; the sheet then takes its full height. */
  scroll?: boolean;
  children?: ReactNode;
}

const SLIDE = { duration: motion.slide, easing: Easing.out(Easing.cubic) };
const RISE = 160;
const PULL_TO_CLOSE = 80;

/** The open sheets, lowest first. */
const stack$ = observable<string[]>([]);

/** Props that take a view out of reach of focus and screen readers while a sheet other than `own` is on top. */
export function useCoveredBySheet(own?: string) {
  const covered = useSelector(() => (stack$.get().at(-1) ?? own) !== own);
  // Hiding a collapsed view would re-attach all it holds, and Android's PDF view would return to page 1.
  return { 'aria-hidden': covered, inert: covered, collapsable: false };
}

/** A bottom sheet, open while it is mounted. Its content sees the app's contexts, not its screen's. */
export function Sheet(props: SheetProps) {
  // The panel avoids only a keyboard that opens after it, and would lie under one that is already up.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Panel {...props} />
    </Portal>
  );
}

function Panel({ title, subtitle, onClose, footer, scroll = true, children }: SheetProps) {
  const t = useCommonText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pinned = !useIsShort() || !scroll || !children;
  const id = useId();
  const covered = useCoveredBySheet(id);
  const offset = useSharedValue(RISE);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useBackKey(onClose);
  useEffect(() => {
    offset.set(withTiming(0, SLIDE));
    stack$.set((ids) => [...ids, id]);
    return () => stack$.set((ids) => ids.filter((other) => other !== id));
  }, [id, offset]);

  const pull = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE));
      if (translationY > PULL_TO_CLOSE) onClose();
    });

  return (
    <View style={StyleSheet.absoluteFill} {...covered}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top + space.xl }]}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.panel, !scroll && styles.tall, { paddingBottom: insets.bottom }, slide]}
        >
          <GestureDetector gesture={pull}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View style={styles.fill}>
                  <Text
                    variant="title"
                    role="heading"
                    aria-level={2}
                    numberOfLines={3}
                    maxFontSizeMultiplier={1.4}
                  >
                    {title}
                  </Text>
                  {subtitle && (
                    <Text variant="small" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton icon="x" tone="soft" label={t('close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {scroll ? (
            children && (
              <ScrollView
                tabIndex={0}
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
              >
                {children}
                {!pinned && footer && <View style={styles.footer}>{footer}</View>}
              </ScrollView>
            )
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {pinned && footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.sheet,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  tall: { height: 720 },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.edge,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { gap: space.sm },
}));
