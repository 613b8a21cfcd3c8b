import { StyleSheet, View } from 'react-native';
import { formatDate, joinFacts, useCommonText } from '@/lib/i18n';
import { Banner, Button, Group } from '@/shared';
import { space } from '@/theme';
import { dayOf, startOfDay } from '../lib/days';
import type { NoteFilter } from '../lib/filter';
import { useText } from '../strings';
import { DayField } from './DayField';
import { FilterChip } from './FilterChip';

type DayRange = Pick<NoteFilter, 'from' | 'to'>;

const PRESETS = [
  { name: 'anyDate', days: null },
  { name: 'today', days: 1 },
  { name: 'lastWeek', days: 7 },
  { name: 'lastMonth', days: 30 },
] as const;

function lastDays(days: number | null): DayRange {
  const today = dayOf(new Date());
  return days ? { from: dayOf(startOfDay(today, 1 - days)), to: today } : { from: null, to: null };
}

export function DateFilter({ from, to, onChange }: DayRange & { onChange(range: Partial<DayRange>): void }) {
  const t = useText();
  const common = useCommonText();
  const date = (day: string) => formatDate(startOfDay(day));
  const chosen =
    from && from === to
      ? date(from)
      : joinFacts(from && t('since', { date: date(from) }), to && t('until', { date: date(to) }));

  return (
    <FilterChip name={t('date')} chosen={chosen}>
      {(close) => (
        <>
          <View style={styles.presets}>
            {PRESETS.map(({ name, days }) => (
              <Button
                key={name}
                compact
                tone="card"
                label={t(name)}
                onPress={() => {
                  onChange(lastDays(days));
                  close();
                }}
              />
            ))}
          </View>
          <Group>
            <DayField label={t('from')} day={from} onChange={(day) => onChange({ from: day })} />
            <DayField label={t('to')} day={to} onChange={(day) => onChange({ to: day })} />
          </Group>
          {from && to && from > to && <Banner icon="alert-triangle" message={t('backwards')} />}
          <Button label={common('done')} onPress={close} />
        </>
      )}
    </FilterChip>
  );
}

const styles = StyleSheet.create({ presets: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
