import { useSelector } from '@legendapp/state/react';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { commonText } from '@/lib/i18n';
import { ask, openBook, showFailure, toast } from '@/shared';
import type { BookInk } from '../lib/bookInk';
import { text } from '../strings';
import { useBookInk } from './useBookInk';

const sayNotSaved = () => toast(text('notSaved'), { kind: 'problem' });

/** True once the unsaved ink has been saved or discarded. */
async function askToSave(ink: BookInk): Promise<boolean> {
  const answer = await ask({
    title: text('saveChanges'),
    message: text('saveChangesMessage'),
    choices: [
      { answer: 'save', label: commonText('save') },
      { answer: 'discard', label: commonText('discard'), tone: 'danger' },
    ],
  });
  if (answer === 'save') await ink.save().catch(sayNotSaved);
  if (answer === 'discard') await ink.discard().catch(showFailure);
  return answer !== null && !ink.hasUnsaved();
}

/** Saves on request and on leaving a page, and asks before the screen closes over unsaved ink. */
export function useSaving(bookId: string, page: number) {
  const ink = useBookInk(bookId);
  const { dispatch, isFocused } = useNavigation();
  const unsaved = useSelector(() => ink.hasUnsaved());

  usePreventRemove(unsaved, async ({ data }) => {
    if (await askToSave(ink)) dispatch(data.action);
  });

  const onPageLeft = useEffectEvent(async () => {
    if (isFocused()) return ink.save().catch(sayNotSaved);
    // A browser's back button cannot be held up, so the question follows it, and Cancel returns.
    if (ink.hasUnsaved() && !(await askToSave(ink))) openBook(bookId, { page });
  });
  useEffect(() => () => void onPageLeft(), [page]);

  return { unsaved, save: () => ink.save().then(() => toast(text('saved')), sayNotSaved) };
}
