import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from '@/shared';
import { radius, size, themedStyles } from '@/theme';
import { INKS, type InkColor } from '@/theme/inks';
import type { PencilCase } from '../hooks/usePencilCase';
import { PENS, WEIGHTS, type Weight } from '../lib/stroke';
import { loadDrawing } from '../skia/load';
import { useText } from '../strings';
import { ToolButton } from './ToolButton';
import { ToolIcon } from './ToolIcon';

const COLORS = Object.keys(INKS) as InkColor[];
const DOTS: Record<Weight, number> = { thin: 5, medium: 10, thick: 16 };

export function ToolPicker({ tool: inHand, setups, take }: PencilCase) {
  const t = useText();
  // A head start. The layer that needs Skia reports it if it fails.
  useEffect(() => void loadDrawing().catch(console.warn), []);

  return ([...PENS, 'eraser'] as const).map((tool) => {
    const chosen = tool === inHand;
    const ink = tool === 'eraser' ? undefined : INKS[setups[tool].color];
    return (
      <ToolButton
        key={tool}
        icon={<ToolIcon tool={tool} color={chosen ? 'accent' : 'text'} ink={ink} />}
        label={t(tool)}
        chosen={chosen}
        onPress={() => take(chosen ? null : tool)}
      />
    );
  });
}

export function ColorPicker({ setup, nib, adjust }: PencilCase) {
  const t = useText();
  const styles = useStyles();
  return COLORS.map((color) => (
    <Choice
      key={color}
      label={t(color)}
      chosen={!!nib && color === setup.color}
      onPress={() => adjust({ color })}
    >
      <View style={[styles.swatch, color === 'black' && styles.edged, { backgroundColor: INKS[color] }]} />
    </Choice>
  ));
}

export function WidthPicker({ setup, nib, adjust }: PencilCase) {
  const t = useText();
  const styles = useStyles();
  return WEIGHTS.map((weight) => (
    <Choice
      key={weight}
      label={t(weight)}
      chosen={!!nib && weight === setup.weight}
      onPress={() => adjust({ weight })}
    >
      <View style={[styles.dot, { width: DOTS[weight], height: DOTS[weight] }]} />
    </Choice>
  ));
}

interface ChoiceProps {
  label: string;
  chosen: boolean;
  onPress(): void;
  children: ReactNode;
}

function Choice({ label, chosen, onPress, children }: ChoiceProps) {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>{children}</View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: size.target,
    borderRadius: radius.md,
  },
  ring: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  chosen: { borderWidth: 2, borderColor: colors.text },
  swatch: { width: 24, height: 24, borderRadius: radius.pill },
  edged: { borderWidth: 1, borderColor: colors.edge },
  dot: { borderRadius: radius.pill, backgroundColor: colors.text },
}));
