import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { formatDate } from '@/lib/i18n';
import { GroupRow } from '@/shared';
import { dayOf, startOfDay } from '../lib/days';
import { useText } from '../strings';
import type { DayFieldProps } from './dayFieldProps';

/** Android picks a day in a dialog. iOS has a control in the row, which cannot be empty. */
export function DayField({ label, day, onChange }: DayFieldProps) {
  const t = useText();
  const value = day ? startOfDay(day) : new Date();
  const picker = {
    value,
    mode: 'date',
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
  } as const;

  if (Platform.OS === 'ios' && day) {
    const control = <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />;
    return <GroupRow icon="calendar" label={label} control={control} />;
  }
  return (
    <GroupRow
      icon="calendar"
      label={label}
      value={day ? formatDate(value) : t('anyDate')}
      onPress={() => (Platform.OS === 'ios' ? onChange(dayOf(value)) : DateTimePickerAndroid.open(picker))}
    />
  );
}
