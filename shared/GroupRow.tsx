import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { Toggle } from './Toggle';

interface GroupRowProps extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconName;
  detail?: string;
  value?: string;
  /** A small control in the value's place. It drops under a label that needs the room. */
  control?: ReactNode;
  danger?: boolean;
  /** Replaces the chevron of a row that can be pressed; null shows nothing. */
  end?: ReactNode;
  /** A control or meter under the label. */
  children?: ReactNode;
}

export function GroupRow({
  label,
  icon,
  detail,
  value,
  control,
  danger,
  end,
  children,
  ...tap
}: GroupRowProps) {
  const chevron = tap.onPress && <Icon name="chevron-right" size={18} color="muted" mirrored />;
  const content = (
    <>
      <View style={styles.line}>
        {icon && <Icon name={icon} color={danger ? 'danger' : 'muted'} />}
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text color={danger ? 'danger' : 'text'} style={styles.shrink}>
              {label}
            </Text>
            {value && (
              <Text variant="small" color="muted" style={styles.shrink}>
                {value}
              </Text>
            )}
            {control}
          </View>
          {detail && (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {end === undefined ? chevron : end}
      </View>
      {children}
    </>
  );
  return tap.onPress ? (
    <Tap style={styles.row} {...tap}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row} testID={tap.testID}>
      {content}
    </View>
  );
}

interface SwitchRowProps extends Pick<GroupRowProps, 'label' | 'icon' | 'detail'> {
  on: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  return (
    <GroupRow
      {...row}
      role="switch"
      aria-checked={on}
      end={<Toggle on={on} />}
      onPress={() => onChange(!on)}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, justifyContent: 'center', gap: space.md, padding: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrink: { flexShrink: 1 },
});
