import { router } from 'expo-router';
import { Button } from '@/shared';
import { Notice } from '../components/Notice';
import { useText } from '../strings';

export function NotFoundView() {
  const t = useText();
  return (
    <Notice icon="compass" title={t('notFoundTitle')} message={t('notFoundMessage')}>
      <Button label={t('toLibrary')} onPress={() => router.replace('/library')} />
    </Notice>
  );
}
