import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap, Text } from '@/shared';
import { radius, size, space, themedStyles } from '@/theme';

interface ToolButtonProps {
  icon: ReactNode;
  label: string;
  /** The full name, where the label is a short form of it. */
  name?: string;
  /** Given for a tool that stays in hand until it is pressed again. */
  chosen?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** An icon over its name. */
export function ToolButton({ icon, label, name = label, chosen, ...tap }: ToolButtonProps) {
  const styles = useStyles();
  return (
    <Tap
      aria-label={name}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      style={[styles.button, chosen && styles.chosen]}
      {...tap}
    >
      <View style={styles.icon}>{icon}</View>
      <Text
        variant="caption"
        color={chosen ? 'accent' : 'text'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: 52,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.accentWash },
  icon: { height: 26, justifyContent: 'center' },
}));
