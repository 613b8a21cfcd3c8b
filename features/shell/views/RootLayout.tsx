import { reloadAppAsync } from 'expo';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { UnsavedRecordingHost } from '@/features/recording';
import { useCommonText } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { Button, QuestionHost, ToastHost, useCoveredBySheet } from '@/shared';
import { BackgroundWork } from '../components/BackgroundWork';
import { Look } from '../components/Look';
import { Notice } from '../components/Notice';
import { useLaunch } from '../hooks/useLaunch';
import { useText } from '../strings';

export function RootLayout() {
  const t = useText();
  const common = useCommonText();
  const { state, retry } = useLaunch();

  useEffect(() => {
    if (state !== 'loading') hideSplash();
  }, [state]);

  return (
    <Look>
      {state === 'ready' && <Screens />}
      {state === 'elsewhere' && (
        <Notice icon="copy" title={t('elsewhereTitle')} message={t('elsewhereMessage')}>
          <Button label={t('useHere')} onPress={() => reloadAppAsync()} />
        </Notice>
      )}
      {state === 'newer_format' && (
        <Notice icon="arrow-up-circle" title={t('newerTitle')} message={t('newerMessage')} />
      )}
      {state === 'unreadable' && (
        <Notice
          icon="alert-triangle"
          tone="warning"
          title={t('unreadableTitle')}
          message={t('unreadableMessage')}
        >
          <Button label={common('retry')} onPress={retry} />
        </Notice>
      )}
    </Look>
  );
}

function Screens() {
  const { overlays } = useServices();
  const covered = useCoveredBySheet();
  return (
    <>
      <Portal.Host>
        <View style={{ flex: 1 }} {...covered}>
          <Stack screenOptions={{ headerShown: false }} />
          {overlays.map((Overlay, index) => (
            <Overlay key={index} />
          ))}
        </View>
        <BackgroundWork />
        <UnsavedRecordingHost />
        <QuestionHost />
      </Portal.Host>
      <ToastHost />
    </>
  );
}
