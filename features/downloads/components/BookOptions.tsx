import { Group, GroupRow, Sheet } from '@/shared';
import { ACTION_LOOKS, useBookActions, type Action } from '../hooks/useBookActions';
import { useBookView } from '../hooks/useBooks';
import { useBookText } from '../strings/book';
import { bookFacts } from './BookHeading';

/** A sheet with all that can be done to a book. */
export function BookOptions({ bookId, onClose }: { bookId: string; onClose(): void }) {
  const t = useBookText();
  const view = useBookView(bookId);
  const act = useBookActions(bookId);
  if (!view) return null;
  const actions: Action[] = view.readable ? ['open', ...view.actions] : view.actions;
  return (
    <Sheet title={view.book.title} subtitle={bookFacts(view.book)} onClose={onClose}>
      <Group>
        {actions.map((action) => (
          <GroupRow
            key={action}
            label={t(action)}
            icon={ACTION_LOOKS[action].icon}
            danger={ACTION_LOOKS[action].tone === 'danger'}
            end={null}
            onPress={() => {
              onClose();
              act(action);
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
