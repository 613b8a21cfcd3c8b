import { useCommonText } from '@/lib/i18n';
import { IconButton } from '@/shared';
import type { Ink } from '../hooks/useInk';
import { useText } from '../strings';

export function EditButtons({ canUndo, canRedo, unsaved, undo, redo, save }: Ink) {
  const t = useText();
  const common = useCommonText();
  return (
    <>
      <IconButton icon="corner-up-left" mirrored label={common('undo')} disabled={!canUndo} onPress={undo} />
      <IconButton icon="corner-up-right" mirrored label={t('redo')} disabled={!canRedo} onPress={redo} />
      <IconButton icon="save" tone={unsaved ? 'accent' : 'plain'} label={common('save')} onPress={save} />
    </>
  );
}
