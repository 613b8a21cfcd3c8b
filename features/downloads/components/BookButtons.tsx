import { useWindowDimensions } from 'react-native';
import { commonText } from '@/lib/i18n';
import { Button, IconButton } from '@/shared';
import { ACTION_LOOKS, useBookActions, type Action } from '../hooks/useBookActions';
import { useFirstTap } from '../hooks/useFirstTap';
import type { BookView } from '../lib';
import { useBookText } from '../strings/book';

/** Under this many points of unscaled text, the main button drops its label to leave room for progress. */
const ROOM_FOR_LABEL = 360;

const discards = (action: Action) => action === 'cancel' || action === 'delete';

/** A book's main button, after Delete when its file is corrupt. */
export function BookButtons({ view }: { view: BookView }) {
  const t = useBookText();
  const act = useBookActions(view);
  const { width, fontScale } = useWindowDimensions();
  const { book, state, actions, readable } = view;
  const main = actions.find((action) => !discards(action)) ?? 'open';
  const discard = state === 'corrupt' && actions.find(discards);
  const onPress = useFirstTap(() => act(main));
  const button = { ...ACTION_LOOKS[main], disabled: main === 'open' && !readable, onPress };
  const name = `${t(main)} ${book.title}`;

  return (
    <>
      {discard && (
        <Button
          compact
          tone="danger"
          label={commonText('delete')}
          aria-label={`${commonText('delete')} ${book.title}`}
          onPress={() => act(discard)}
        />
      )}
      {width / fontScale < ROOM_FOR_LABEL ? (
        <IconButton label={name} {...button} />
      ) : (
        <Button compact label={t(main)} aria-label={name} {...button} />
      )}
    </>
  );
}
