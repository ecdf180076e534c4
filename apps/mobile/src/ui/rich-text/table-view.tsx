import type { Block, Inline } from '@cahier/richtext/document';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, space } from '../theme';
import { BLANK_MARGINS_EM, BLANK_WIDTH_EM } from './blank-view';
import { InlineText } from './inline-text';
import { type Look, pixelsPerUnit } from './look';
import { SideScroll } from './side-scroll';
import { type Part, wordsOf } from './words';

const CELL_PADDING = 6;
/** A cell of words may wrap onto about this many lines before its column widens. */
const LINES_PER_CELL = 3;

export function TableView({ table, look }: { table: Extract<Block, { type: 'table' }>; look: Look }): ReactNode {
  const { colors } = look;
  // The table scrolls as a whole, so its cells never do.
  const bodyLook: Look = {
    ...look,
    fontSize: Math.round(look.fontSize * 0.92),
    lineHeight: 1.35,
    color: 'text',
    room: Infinity,
  };
  const hasHead = table.head.some((cell) => cell.length > 0);
  const rows = hasHead ? [table.head, ...table.rows] : table.rows;
  const columns = table.align.map((_, column) =>
    sizeColumn(
      rows.map((row) => row[column] ?? []),
      bodyLook,
    ),
  );
  return (
    <SideScroll>
      <View role="table" style={[styles.table, { borderColor: colors.line, backgroundColor: colors.card }]}>
        {rows.map((row, index) => {
          const isHead = hasHead && index === 0;
          const rowLook = isHead ? { ...bodyLook, fontFamily: fonts.semibold } : bodyLook;
          return (
            <View
              key={index}
              role="row"
              style={[
                styles.row,
                index > 0 && styles.below,
                { borderColor: colors.line },
                isHead && { backgroundColor: colors.inkTint },
              ]}
            >
              {row.map((cell, column) => (
                <View
                  key={column}
                  role={isHead && cell.length > 0 ? 'columnheader' : 'cell'}
                  style={[styles.cell, column > 0 && styles.beside, columns[column], { borderColor: colors.line }]}
                >
                  <InlineText content={cell} look={{ ...rowLook, align: table.align[column] }} />
                </View>
              ))}
            </View>
          );
        })}
      </View>
    </SideScroll>
  );
}

const sum = (widths: number[]): number => widths.reduce((total, width) => total + width, 0);

/** Flexbox has no table layout, so each column gets an estimated width and a share of the spare room. */
function sizeColumn(cells: Inline[][], look: Look): { width: number; flexGrow: number } {
  // A line may also break after a hyphen.
  const breakable = cells.map((cell) =>
    cell.map((span) => (typeof span === 'string' ? span.replaceAll('-', '- ') : span)),
  );
  const words = breakable.map((cell) =>
    wordsOf(cell, look).map(({ parts }) => sum(parts.map((part) => widthOf(part, look)))),
  );
  const longestCell = Math.max(look.fontSize, ...words.map(sum));
  const narrowest = Math.max(look.fontSize, longestCell / LINES_PER_CELL, ...words.flat());
  return { width: Math.ceil(narrowest) + 2 * CELL_PADDING + 1, flexGrow: longestCell };
}

function widthOf(part: Part, look: Look): number {
  switch (part.type) {
    case 'text':
      return textWidthOf(part.text, look);
    case 'pieces':
      return sum(part.pieces.map(({ width }) => width)) * pixelsPerUnit(look) + look.fontSize / 3;
    case 'blank':
      return Math.max(
        BLANK_WIDTH_EM * look.fontSize,
        textWidthOf(look.blanks?.[part.name]?.text ?? '', look) + BLANK_MARGINS_EM * look.fontSize,
      );
    case 'break':
      return 0;
  }
}

/** Errs on the wide side: a column that is too narrow would cut a word in two. */
function textWidthOf(text: string, look: Look): number {
  const wide = text.match(/[A-Z0-9mw%€]/g)?.length ?? 0;
  return (0.52 * text.length + 0.2 * wide + 0.25) * look.fontSize;
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  below: { borderTopWidth: 1 },
  cell: { justifyContent: 'center', paddingHorizontal: CELL_PADDING, paddingVertical: space.sm },
  beside: { borderLeftWidth: 1 },
});
