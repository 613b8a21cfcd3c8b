import { GroupRow } from '@/shared';
import { radius, size, space, useColors } from '@/theme';
import type { DayFieldProps } from './dayFieldProps';

export function DayField({ label, day, onChange }: DayFieldProps) {
  const colors = useColors();
  const control = (
    <input
      type="date"
      aria-label={label}
      value={day ?? ''}
      max="2999-12-31"
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        minWidth: 0,
        height: size.target,
        paddingInline: space.md,
        border: 0,
        borderRadius: radius.md,
        font: '16px system-ui, sans-serif',
        color: colors.text,
        background: colors.well,
      }}
    />
  );
  return <GroupRow label={label} control={control} />;
}
