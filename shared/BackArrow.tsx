import { useCommonText } from '@/lib/i18n';
import type { Tone } from './fills';
import { IconButton } from './IconButton';
import { goBack } from './navigation';

export function BackArrow({ tone = 'card' }: { tone?: Tone }) {
  const t = useCommonText();
  return <IconButton icon="arrow-left" mirrored tone={tone} label={t('back')} onPress={goBack} />;
}
