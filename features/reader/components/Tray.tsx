import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';
import { ColorPicker, EditButtons, ToolPicker, WidthPicker, type Ink } from '@/features/ink';
import { radius, size, space, themedStyles } from '@/theme';

/** From this width, the tray is one row and leaves the page more height. */
const ONE_ROW_FROM = 640;
const PALETTE_WIDTH = 8 * size.target;

/** What the capsule opens into: the ink's tools, then the page's actions, given as children. */
export function Tray({ ink, children }: { ink: Ink; children: ReactNode }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const rule = <View style={styles.rule} />;
  const colors = <ColorPicker {...ink.pencilCase} />;
  const tools = (
    <>
      <ToolPicker {...ink.pencilCase} />
      {rule}
      <WidthPicker {...ink.pencilCase} />
    </>
  );

  return (
    <>
      <View style={styles.line}>
        {width >= ONE_ROW_FROM ? (
          <View style={styles.tray}>
            <Row style={styles.airy}>
              {tools}
              {rule}
              {colors}
              {rule}
              {children}
            </Row>
          </View>
        ) : (
          <View style={[styles.tray, styles.stacked]}>
            <Row style={styles.padded}>{tools}</Row>
            <Row style={width < PALETTE_WIDTH && styles.peeking}>{colors}</Row>
            <View style={styles.divider} />
            <Row style={styles.padded}>{children}</Row>
          </View>
        )}
      </View>
      <View style={styles.edits}>
        <EditButtons {...ink} />
      </View>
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
    stacked: { width: PALETTE_WIDTH + space.md },
    row: { flexGrow: 1, alignItems: 'center' },
    padded: { padding: space.xs },
    airy: { padding: space.xs, gap: space.xs },
    // Cuts a colour in half at the edge of a 320-point screen, to show that there are more.
    peeking: { gap: space.xs },
    rule: { width: 1, height: 28, marginHorizontal: 2, backgroundColor: colors.line },
    divider: { height: 1, marginTop: space.xs, backgroundColor: colors.line },
    edits: { ...card, flexDirection: 'row', padding: space.xs - 1, borderRadius: radius.pill },
  };
});
