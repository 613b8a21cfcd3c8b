import { observablePrimitive, ObservableHint } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '@/lib/i18n';
import { StorageError } from '@/lib/services';
import { radius, size, space, themedStyles } from '@/theme';
import { Banner } from './Banner';
import { Tap } from './Tap';
import { Text } from './Text';

interface Toast {
  message: string;
  kind?: 'done' | 'info' | 'problem';
  action?: { label: string; onPress(): void };
}

const ICONS = { done: 'check', info: 'info', problem: 'alert-circle' } as const;
const BRIEF_MS = 2500;
/** How long a toast with an action, or with something to read, stays. */
export const TOAST_MS = 7000;

const toast$ = observablePrimitive<Toast | null>(null);

/** Shows a passing message over every screen and sheet, replacing the one before. */
export function toast(message: string, options: Omit<Toast, 'message'> = {}): void {
  toast$.set(ObservableHint.opaque({ message, ...options }));
  AccessibilityInfo.announceForAccessibility(message);
}

/** Tells the user that an action failed: `save().catch(showFailure)`. */
export function showFailure(error: unknown): void {
  console.warn(error);
  const fault = error instanceof StorageError ? error.fault : null;
  const key = fault === 'full' ? 'failedFull' : fault === 'unavailable' ? 'failedNoCard' : 'failed';
  toast(commonText(key), { kind: 'problem' });
}

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const current = useSelector(() => toast$.get());

  useEffect(() => {
    if (!current) return;
    const brief = (current.kind ?? 'done') === 'done' && !current.action;
    const timer = setTimeout(() => toast$.set(null), brief ? BRIEF_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  const { message, kind = 'done', action } = current;
  const act = () => {
    toast$.set(null);
    action?.onPress();
  };
  const button = action && (
    <Tap onPress={act} style={styles.action}>
      <Text variant="label" color="onSolid" style={styles.underlined}>
        {action.label}
      </Text>
    </Tap>
  );
  return (
    <View style={[styles.stage, { bottom: bottom + size.tabBar + space.xl }]}>
      <Banner
        testID="toast"
        tone="solid"
        icon={ICONS[kind]}
        message={message}
        action={button}
        style={[styles.toast, !action && styles.passThrough]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  passThrough: { pointerEvents: 'none' },
  action: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  underlined: { textDecorationLine: 'underline' },
}));
