import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GradeId } from '@/lib/grades';
import { useCommonText, useLanguage } from '@/lib/i18n';
import { useSetting } from '@/lib/settings';
import { Button, goToTab, ScrollScreen, Text, useContentFrame } from '@/shared';
import { radius, size, space } from '@/theme';
import { GradeGrid } from '../components/GradeGrid';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { LANGUAGE_NAMES, useText } from '../strings';

export function GradeView() {
  const t = useText();
  const chosen = useSetting('gradeId');
  const [firstLaunch] = useState(chosen === null);
  const change = useChangeSettings();

  if (firstLaunch)
    return <Welcome onChoose={(gradeId) => change({ gradeId }, () => router.replace('/library'))} />;
  return (
    <ScrollScreen title={t('chooseGrade')}>
      <GradeGrid chosen={chosen} onChoose={(gradeId) => change({ gradeId }, () => goToTab('library'))} />
      <Text variant="small" color="muted" align="center">
        {t('keepsBooks')}
      </Text>
    </ScrollScreen>
  );
}

function Welcome({ onChoose }: { onChoose(gradeId: GradeId): void }) {
  const t = useText();
  const common = useCommonText();
  const change = useChangeSettings();
  const language = useLanguage() === 'ar' ? 'en' : 'ar';
  const { padding } = useContentFrame(size.sheet);
  const { top } = useSafeAreaInsets();
  return (
    <ScrollView role="main" style={{ marginTop: top }} contentContainerStyle={[styles.page, padding]}>
      <View style={styles.masthead}>
        <Image source={require('@/assets/mark.png')} accessibilityLabel="" style={styles.mark} />
        <Text variant="title" style={styles.name} maxFontSizeMultiplier={1.2}>
          {common('appName')}
        </Text>
        <Button compact tone="card" label={LANGUAGE_NAMES[language]} onPress={() => change({ language })} />
      </View>
      <View style={styles.intro}>
        <Text variant="display" role="heading" maxFontSizeMultiplier={1.4}>
          {t('chooseGrade')}
        </Text>
        <Text color="muted">{t('welcome')}</Text>
      </View>
      <GradeGrid chosen={null} onChoose={onChoose} />
      <Text variant="small" color="muted" align="center">
        {t('changeLater')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.xl, paddingTop: space.lg },
  masthead: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { width: size.target, height: size.target, borderRadius: radius.md },
  name: { flex: 1 },
  intro: { gap: space.sm },
});
