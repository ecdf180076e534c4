import type { Formula } from '@cahier/richtext/document';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { FormulaDrawing, needsScrolling } from './formula-drawing';
import { FLEX_ALIGN, type Look, pixelsPerUnit } from './look';
import { SideScroll } from './side-scroll';
import { spokenAs } from './spoken-as';
import { widthOf, wrapPieces } from './wrap-pieces';

export function DisplayedFormula({ formula, look }: { formula: Formula; look: Look }): ReactNode {
  const scale = pixelsPerUnit(look);
  const { lines, indent } = wrapPieces(formula.pieces, look.room / scale);
  const drawings = lines.map((pieces, index) =>
    index === 0 ? (
      <FormulaDrawing key={index} pieces={pieces} look={look} />
    ) : (
      <View key={index} style={{ paddingLeft: indent * scale, paddingTop: space.xs }}>
        <FormulaDrawing pieces={pieces} look={look} />
      </View>
    ),
  );
  return (
    <View style={[styles.fitted, { alignItems: FLEX_ALIGN[look.align ?? 'center'] }]}>
      {needsScrolling(Math.max(...lines.map(widthOf)), look) ? (
        <SideScroll style={styles.scroll}>
          <View {...spokenAs(formula.speech)} style={styles.scrolled}>
            {drawings}
          </View>
        </SideScroll>
      ) : (
        <View {...spokenAs(formula.speech)} style={styles.fitted}>
          {drawings}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fitted: { maxWidth: '100%' },
  scroll: { alignSelf: 'stretch' },
  scrolled: { paddingHorizontal: space.xs },
});
