import { useState } from 'react';
import type { ReadyBook } from '@/features/downloads';
import { ToolButton } from '@/features/ink';
import { notesOf } from '@/features/notes';
import { useCommonText } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { Icon, showFailure, Spinner, toast } from '@/shared';
import { useText } from '../strings';
import type { SheetName } from './Sheets';

interface PageActionsProps {
  book: ReadyBook;
  page: number;
  recording: boolean;
  snapshot(): Promise<Uint8Array>;
  onOpen(sheet: SheetName): void;
  onRecord(): void;
  onReadAloud(): void;
}

export function PageActions({
  book,
  page,
  recording,
  snapshot,
  onOpen,
  onRecord,
  onReadAloud,
}: PageActionsProps) {
  const t = useText();
  const common = useCommonText();
  const notes = notesOf(useServices());
  const [snapping, setSnapping] = useState(false);

  function addSnapshot() {
    setSnapping(true);
    snapshot()
      .then((png) => notes.addSnapshot(book, page, png))
      .then(() => toast(t('snapshotSaved')), showFailure)
      .finally(() => setSnapping(false));
  }

  return (
    <>
      <ToolButton icon={<Icon name="file-plus" />} label={t('addNote')} onPress={() => onOpen('addNote')} />
      <ToolButton
        icon={snapping ? <Spinner size={20} /> : <Icon name="camera" />}
        label={t('snapshot')}
        name={t('snapshotToNotes')}
        disabled={snapping}
        onPress={addSnapshot}
      />
      <ToolButton icon={<Icon name="video" />} label={t('record')} disabled={recording} onPress={onRecord} />
      {book.ttsEnabled && (
        <ToolButton icon={<Icon name="volume-2" />} label={t('readAloud')} onPress={onReadAloud} />
      )}
      <ToolButton
        icon={<Icon name="aperture" />}
        label={common('simulations')}
        disabled={recording}
        onPress={() => onOpen('simulations')}
      />
    </>
  );
}
