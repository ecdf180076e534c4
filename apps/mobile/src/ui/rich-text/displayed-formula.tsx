import type { Formula, Piece } from '@cahier/richtext/document';
import { UNITS_PER_EM } from '@cahier/richtext/formula-path';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { FormulaDrawing, needsScrolling } from './formula-drawing';
import { FLEX_ALIGN, type Look, pixelsPerUnit } from './look';
import { SideScroll } from './side-scroll';
import { spokenAs } from './spoken-as';

const MAX_INDENT = 5 * UNITS_PER_EM;

export function DisplayedFormula({ formula, look }: { formula: Formula; look: Look }): ReactNode {
  const { pieces, speech } = formula;
  const width = pieces.reduce((sum, piece) => sum + advanceOf(piece), 0);
  const fits = pieces.length > 1 ? width * pixelsPerUnit(look) <= look.room : !needsScrolling(width, look);
  return (
    <View {...spokenAs(speech)} style={{ alignItems: FLEX_ALIGN[look.align ?? 'center'], maxWidth: '100%' }}>
      {fits ? <FormulaDrawing pieces={pieces} look={look} /> : <Chain pieces={pieces} look={look} />}
    </View>
  );
}

/** Wraps with a hanging indent, which lines the relations up under the first one where there is room. */
function Chain({ pieces, look }: { pieces: Piece[]; look: Look }): ReactNode {
  const scale = pixelsPerUnit(look);
  const [first = 0, ...others] = pieces.map(advanceOf);
  const widestOther = Math.max(0, ...others);
  const leavesRoom = (units: number) =>
    units <= MAX_INDENT && Math.max(first, units + widestOther) * scale <= look.room;
  const indent = [first, UNITS_PER_EM].find(leavesRoom) ?? 0;
  const widest = Math.max(first, widestOther);
  const lines = (
    <View style={[styles.lines, { paddingLeft: indent * scale }]}>
      {pieces.map((piece, index) => (
        <View
          key={index}
          style={[
            { marginRight: (piece.gap ?? 0) * scale },
            index === 0 && indent > 0 ? { marginLeft: -indent * scale } : styles.piece,
          ]}
        >
          <FormulaDrawing pieces={[piece]} look={look} />
        </View>
      ))}
    </View>
  );
  if (!needsScrolling(widest, look)) return lines;
  return (
    <SideScroll style={styles.scroll}>
      <View style={[styles.scrolled, { width: Math.ceil(widest * scale) + space.sm }]}>{lines}</View>
    </SideScroll>
  );
}

function advanceOf(piece: Piece): number {
  return piece.width + (piece.gap ?? 0);
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: space.xs, maxWidth: '100%' },
  piece: { maxWidth: '100%' },
  scroll: { alignSelf: 'stretch' },
  scrolled: { paddingLeft: 2 },
});
