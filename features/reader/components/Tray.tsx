import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';
import { ColorPicker, EditButtons, ToolPicker, WidthPicker, type Ink } from '@/features/ink';
import { radius, size, space, themedStyles } from '@/theme';

/** From this width the page's actions fit beside the capsule. */
const WIDE_FROM = 600;
/** From this height there is room to give the colours a row of their own. */
const TALL_FROM = 700;
/** Under this width, Undo, Redo and Save do not fit beside the capsule. */
const NARROW_UNDER = 360;

/** What the capsule opens into: the ink's tools, then the page's actions, given as children. */
export function Tray({ ink, children }: { ink: Ink; children: ReactNode }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_FROM;
  const narrow = width < NARROW_UNDER;
  const colorsApart = !wide && height >= TALL_FROM;
  const rule = <View style={styles.rule} />;
  const colors = <ColorPicker {...ink.pencilCase} />;
  const edits = <EditButtons {...ink} />;

  return (
    <>
      <View style={styles.line}>
        <View style={[styles.tray, colorsApart && styles.stacked]}>
          <Row>
            <ToolPicker {...ink.pencilCase} />
            {rule}
            {!colorsApart && colors}
            {!colorsApart && rule}
            <WidthPicker {...ink.pencilCase} />
          </Row>
          {colorsApart && <Row style={styles.palette}>{colors}</Row>}
          {!wide && (
            <Row style={styles.actions}>
              {narrow && edits}
              {narrow && rule}
              {children}
            </Row>
          )}
        </View>
      </View>
      {wide && (
        <View style={[styles.tray, styles.beside]}>
          <Row style={styles.low}>{children}</Row>
        </View>
      )}
      {!narrow && <View style={styles.edits}>{edits}</View>}
    </>
  );
}

/** Scrolls sideways where a narrow screen or large text needs it. */
function Row({ style, children }: ViewProps) {
  const styles = useStyles();
  return (
    <ScrollView horizontal contentContainerStyle={[styles.row, style]}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => {
  const card = { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card };
  return {
    line: { width: '100%', alignItems: 'center', pointerEvents: 'box-none' },
    tray: { ...card, maxWidth: '100%', borderRadius: radius.card, overflow: 'hidden' },
    stacked: { width: 8 * size.target + space.md },
    row: { flexGrow: 1, alignItems: 'center', padding: space.xs },
    palette: { paddingTop: 0, paddingHorizontal: 0 },
    actions: { borderTopWidth: 1, borderColor: colors.line },
    beside: { flexGrow: 1, flexBasis: 3 * size.target, maxWidth: 8 * size.target },
    low: { paddingVertical: 0 },
    rule: { width: 1, height: 28, marginHorizontal: 2, backgroundColor: colors.line },
    edits: { ...card, flexDirection: 'row', padding: space.xs - 1, borderRadius: radius.pill },
  };
});
