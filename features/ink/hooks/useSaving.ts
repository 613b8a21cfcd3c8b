import { useSelector } from '@legendapp/state/react';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { commonText } from '@/lib/i18n';
import { ask, showFailure, toast } from '@/shared';
import type { BookInk } from '../lib/bookInk';
import { text } from '../strings';

const sayNotSaved = () => toast(text('notSaved'), { kind: 'problem' });

const askToSave = () =>
  ask({
    title: text('saveChanges'),
    message: text('saveChangesMessage'),
    choices: [
      { answer: 'save', label: commonText('save') },
      { answer: 'discard', label: commonText('discard'), tone: 'danger' },
    ],
  });

/** Saves on request and on leaving a page, and asks before the screen closes over unsaved ink. */
export function useSaving(ink: BookInk, page: number) {
  const navigation = useNavigation();
  const unsaved = useSelector(() => ink.hasUnsaved());

  useEffect(() => () => void ink.save().catch(sayNotSaved), [ink, page]);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    const answer = await askToSave();
    if (answer === 'save') ink.save().then(leave, sayNotSaved);
    if (answer === 'discard') ink.discard().then(leave, showFailure);
  });

  return { unsaved, save: () => ink.save().then(() => toast(text('saved')), sayNotSaved) };
}
