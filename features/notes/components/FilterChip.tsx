import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinFacts } from '@/lib/i18n';
import { Icon, Sheet, Tap, Text, useFill } from '@/shared';
import { radius, size, space } from '@/theme';
import { useText } from '../strings';

interface FilterChipProps {
  name: string;
  /** What is chosen, in words; nothing while the filter is off. */
  chosen?: string;
  children(close: () => void): ReactNode;
}

/** A chip that shows one filter and opens the sheet that sets it. */
export function FilterChip({ name, chosen, children }: FilterChipProps) {
  const t = useText();
  const [open, setOpen] = useState(false);
  const { ink, surface } = useFill(chosen ? 'solid' : 'card');
  const close = () => setOpen(false);
  const title = t('filterBy', { filter: name.toLowerCase() });
  return (
    <>
      <Tap aria-label={joinFacts(title, chosen)} onPress={() => setOpen(true)} style={[styles.chip, surface]}>
        <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {chosen || name}
        </Text>
        <Icon name="chevron-down" size={16} color={ink} />
      </Tap>
      {open && (
        <Sheet title={title} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    paddingStart: space.lg,
    paddingEnd: space.md - 2,
    borderRadius: radius.pill,
  },
  label: { maxWidth: 240 },
});
