import { Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { BookUnavailable, useReadyBook } from '@/features/downloads';
import { useCommonText } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { Screen } from '@/shared';
import { Reader } from '../components/Reader';
import { useReaderParams } from '../hooks/useReaderParams';

/** iOS's swipe to go back would fight with turning pages and drawing. */
const NO_BACK_SWIPE = { gestureEnabled: false };

export function ReaderView() {
  const t = useCommonText();
  const { pdf } = useServices();
  const { bookId } = useReaderParams();
  const book = useReadyBook(bookId);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => void pdf.warmUp(), [pdf]);

  if (!book) {
    return (
      <Screen title={t('library')}>
        <BookUnavailable bookId={bookId} />
      </Screen>
    );
  }
  return (
    <>
      <Stack.Screen options={NO_BACK_SWIPE} />
      <Reader
        key={[bookId, book.sha256, attempt].join()}
        book={book}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </>
  );
}
