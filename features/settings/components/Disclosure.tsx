import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GroupRow, Icon, Text } from '@/shared';
import { space } from '@/theme';

interface DisclosureProps {
  label: string;
  detail?: string;
  children: string;
}

/** A row that opens to show a text. */
export function Disclosure({ children, ...row }: DisclosureProps) {
  const [open, setOpen] = useState(false);
  const chevron = <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />;
  return (
    <>
      <GroupRow {...row} aria-expanded={open} end={chevron} onPress={() => setOpen(!open)} />
      {open && (
        <Text variant="small" color="muted" align="natural" style={styles.text}>
          {children}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { padding: space.lg, paddingTop: space.xs } });
