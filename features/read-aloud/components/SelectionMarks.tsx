import { TextMarks } from '@/features/search';
import type { ReadAloud } from '../hooks/useReadAloud';

/** Tints the selection, and the sentence being spoken more strongly. It fills the page's box. */
export function SelectionMarks({ aloud: { sentences, current } }: { aloud: ReadAloud }) {
  if (!sentences) return null;
  const waiting = sentences.flatMap((sentence) => (sentence === current ? [] : sentence.boxes));
  return (
    <>
      <TextMarks faint boxes={waiting} testID="selection-mark" />
      {current && <TextMarks boxes={current.boxes} testID="spoken-mark" />}
    </>
  );
}
