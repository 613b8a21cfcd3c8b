import type { ReactNode } from 'react';
import { Group, GroupRow } from '@/shared';
import { FilterChip } from './FilterChip';

interface Choice<Value> {
  value: Value;
  label: string;
  sample?: ReactNode;
}

interface ChoiceFilterProps<Value extends string> {
  name: string;
  /** The choice that takes the filter off. */
  anyLabel: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

export function ChoiceFilter<Value extends string>(props: ChoiceFilterProps<Value>) {
  const { name, anyLabel, choices, value, onChange } = props;
  const rows: Choice<Value | null>[] = [{ value: null, label: anyLabel }, ...choices];
  const chosen =
    value === null ? undefined : (choices.find((choice) => choice.value === value)?.label ?? name);
  return (
    <FilterChip name={name} chosen={chosen}>
      {(close) => (
        <Group>
          {rows.map((row) => (
            <GroupRow
              key={row.value ?? ''}
              role="radio"
              aria-checked={row.value === value}
              icon={row.value === value ? 'check-circle' : 'circle'}
              label={row.label}
              end={row.sample ?? null}
              onPress={() => {
                onChange(row.value);
                close();
              }}
            />
          ))}
        </Group>
      )}
    </FilterChip>
  );
}
