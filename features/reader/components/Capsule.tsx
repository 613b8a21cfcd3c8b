import { View } from 'react-native';
import { useIsRtl } from '@/lib/i18n';
import { IconButton, Tap, Text } from '@/shared';
import { radius, size, space, themedStyles } from '@/theme';
import { useText } from '../strings';

interface CapsuleProps {
  page: number;
  pageCount: number;
  flow: 1 | -1;
  toolsOpen: boolean;
  onTurn(page: number): void;
  onGoToPage(): void;
  onToggleTools(): void;
}

/** The page number between its arrows, which follow the book's direction and not the interface's. */
export function Capsule({
  page,
  pageCount,
  flow,
  toolsOpen,
  onTurn,
  onGoToPage,
  onToggleTools,
}: CapsuleProps) {
  const t = useText();
  const styles = useStyles();
  const startSide = useIsRtl() ? 1 : -1;

  function arrow(side: number) {
    const target = page + side * flow;
    return (
      <IconButton
        icon={side > 0 ? 'chevron-right' : 'chevron-left'}
        color="onSolid"
        label={t(target > page ? 'nextPage' : 'previousPage')}
        disabled={target < 1 || target > pageCount}
        onPress={() => onTurn(target)}
      />
    );
  }

  return (
    <View style={styles.capsule}>
      {arrow(startSide)}
      <Tap
        aria-label={`${t('goToPage')}, ${page} / ${pageCount}`}
        onPress={onGoToPage}
        style={styles.indicator}
      >
        <Text
          testID="page-indicator"
          variant="label"
          color="onSolid"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.numbers}
        >
          {`${page} / ${pageCount}`}
        </Text>
      </Tap>
      {arrow(-startSide)}
      <IconButton
        icon={toolsOpen ? 'x' : 'edit-3'}
        tone="soft"
        label={t(toolsOpen ? 'closeTools' : 'tools')}
        onPress={onToggleTools}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  capsule: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.solid,
  },
  indicator: { minWidth: size.target + space.md, justifyContent: 'center', borderRadius: radius.md },
  numbers: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
}));
