import { memo } from 'react';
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
export function BookButtons({ view: { book, state, actions, readable } }: { view: BookView }) {
  const main = actions.find((action) => !discards(action)) ?? 'open';
  const discard = state === 'corrupt' ? actions.find(discards) : undefined;
  return <Buttons book={book} main={main} discard={discard} disabled={main === 'open' && !readable} />;
}

interface ButtonsProps extends Pick<BookView, 'book'> {
  main: Action;
  discard: Action | undefined;
  disabled: boolean;
}

const Buttons = memo(function Buttons({ book, main, discard, disabled }: ButtonsProps) {
  const t = useBookText();
  const act = useBookActions(book.id);
  const { width, fontScale } = useWindowDimensions();
  const onPress = useFirstTap(() => act(main));
  const button = { ...ACTION_LOOKS[main], disabled, onPress };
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
});
