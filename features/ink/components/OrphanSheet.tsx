import { View } from 'react-native';
import type { Size } from '@/lib/geometry';
import { useCommonText } from '@/lib/i18n';
import { ask, Button, Sheet, showFailure, Text } from '@/shared';
import { themedStyles } from '@/theme';
import { useBookInk, useStrokes } from '../hooks/useBookInk';
import { useText } from '../strings';
import { DryInk } from './InkLayers';

const PREVIEW_WIDTH = 288;

interface OrphanSheetProps {
  bookId: string;
  page: number;
  /** The size of a page that the book still has. */
  pageSize: Size;
  onClose(): void;
}

/** Shows the ink of a page that a new edition dropped, on blank paper. */
export function OrphanSheet({ bookId, page, pageSize, onClose }: OrphanSheetProps) {
  const t = useText();
  const common = useCommonText();
  const styles = useStyles();
  const ink = useBookInk(bookId);
  const strokes = useStrokes(bookId, page);
  const paper = {
    width: PREVIEW_WIDTH,
    height: Math.round((PREVIEW_WIDTH * pageSize.height) / pageSize.width),
  };

  async function remove() {
    const answer = await ask({
      title: t('deleteQuestion', { page }),
      message: t('deleteMessage'),
      choices: [{ answer: 'delete', label: common('delete'), tone: 'danger' }],
    });
    if (answer) await ink.remove(page).then(onClose, showFailure);
  }

  return (
    <Sheet
      title={common('page', { page })}
      onClose={onClose}
      footer={<Button label={t('deleteMarks')} icon="trash-2" tone="danger" onPress={remove} />}
    >
      <Text color="muted">{t('orphanMessage')}</Text>
      <View testID="orphan-page" style={[styles.paper, paper]}>
        <DryInk strokes={strokes} page={{ x: 0, y: 0, ...paper }} />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  paper: { alignSelf: 'center', backgroundColor: colors.page },
}));
