import { ActivityIndicator } from 'react-native-paper';
import { useCommonText } from '@/lib/i18n';
import { useColors, type ColorName } from '@/theme';

export function Spinner({ size = 24, color = 'muted' }: { size?: number; color?: ColorName }) {
  const t = useCommonText();
  return <ActivityIndicator size={size} color={useColors()[color]} aria-label={t('loading')} />;
}
