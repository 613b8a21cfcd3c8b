import Constants from 'expo-constants';
import { router } from 'expo-router';
import { ReadAloudSettings } from '@/features/read-aloud';
import { StorageGroup } from '@/features/storage';
import { formatGrade, useCommonText } from '@/lib/i18n';
import { useSetting } from '@/lib/settings';
import { Group, GroupRow, ScrollScreen, Segments, SwitchRow, Text } from '@/shared';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { LANGUAGE_NAMES, useText } from '../strings';

export function SettingsView() {
  const t = useText();
  const common = useCommonText();
  const change = useChangeSettings();
  const gradeId = useSetting('gradeId');
  const wifiOnly = useSetting('wifiOnly');
  const language = useSetting('language');
  const appearance = useSetting('appearance');

  return (
    <ScrollScreen title={common('settings')}>
      <Group label={t('school')}>
        <GroupRow
          icon="award"
          label={t('grade')}
          value={gradeId ? formatGrade(gradeId) : undefined}
          onPress={() => router.navigate('/grade')}
        />
      </Group>

      <Group label={common('downloads')}>
        <SwitchRow
          icon="wifi"
          label={t('wifiOnly')}
          detail={t('wifiOnlyDetail')}
          on={wifiOnly}
          onChange={(on) => change({ wifiOnly: on })}
        />
      </Group>

      <StorageGroup />

      <Group label={t('display')}>
        <GroupRow icon="globe" label={t('language')}>
          <Segments
            label={t('language')}
            value={language}
            onChange={(value) => change({ language: value })}
            options={[
              { value: 'system', label: t('system') },
              { value: 'en', label: LANGUAGE_NAMES.en },
              { value: 'ar', label: LANGUAGE_NAMES.ar },
            ]}
          />
        </GroupRow>
        <GroupRow icon="moon" label={t('appearance')}>
          <Segments
            label={t('appearance')}
            value={appearance}
            onChange={(value) => change({ appearance: value })}
            options={(['system', 'day', 'night'] as const).map((value) => ({ value, label: t(value) }))}
          />
        </GroupRow>
      </Group>

      <ReadAloudSettings />

      <Group label={t('about')}>
        <GroupRow icon="help-circle" label={t('help')} onPress={() => router.navigate('/settings/help')} />
      </Group>

      <Text variant="caption" color="muted" align="center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </ScrollScreen>
  );
}
