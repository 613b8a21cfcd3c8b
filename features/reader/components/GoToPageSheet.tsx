import { useState } from 'react';
import { Button, Field, Sheet } from '@/shared';
import { parsePage } from '../lib/pages';
import { useText } from '../strings';

interface GoToPageSheetProps {
  page: number;
  pageCount: number;
  onPick(page: number): void;
  onClose(): void;
}

export function GoToPageSheet({ page, pageCount: total, onPick, onClose }: GoToPageSheetProps) {
  const t = useText();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<string | null>(null);

  function go() {
    const wanted = parsePage(typed) ?? 0;
    if (wanted >= 1 && wanted <= total) onPick(wanted);
    else setRefused(typed);
  }

  return (
    <Sheet
      title={t('goToPage')}
      subtitle={t('pageOf', { page, total })}
      onClose={onClose}
      footer={<Button label={t('go')} onPress={go} />}
    >
      <Field
        label={t('pageNumber')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={go}
        error={refused === typed ? t('pageRange', { total }) : undefined}
        inputMode="numeric"
        enterKeyHint="go"
        autoFocus
      />
    </Sheet>
  );
}
