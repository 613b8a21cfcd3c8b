import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

export function Overline({ children }: { children: string }) {
  return (
    <Text variant="overline" color="muted" role="heading" aria-level={2} style={styles.overline}>
      {children}
    </Text>
  );
}

/** Rows in one rounded card, under a small spaced label. */
export function Group({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      {label && <Overline>{label}</Overline>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  overline: { paddingHorizontal: space.xs },
  card: { padding: 0, overflow: 'hidden' },
});
