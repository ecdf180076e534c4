import type { Block } from '@cahier/richtext/document';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureView } from '../figure/figure-view';
import { fonts, space } from '../theme';
import { CourseBox, Reveal } from './boxes';
import { DisplayedFormula } from './displayed-formula';
import { ImageView } from './image-view';
import { InlineText } from './inline-text';
import { ListingView } from './listing-view';
import type { Look } from './look';
import { TableView } from './table-view';

const HEADING_SCALES = { 1: 1.4, 2: 1.25, 3: 1.06 };

export const BlockView = memo(function BlockView({ block, look }: { block: Block; look: Look }): ReactNode {
  switch (block.type) {
    case 'paragraph':
      return <InlineText content={block.content} look={look} />;
    case 'heading': {
      const fontSize = Math.round(look.fontSize * HEADING_SCALES[block.level]);
      const headingLook = { ...look, fontSize, fontFamily: fonts.bold, lineHeight: 1.3 };
      // The screen's title is the one heading of the first level.
      return <InlineText content={block.content} look={headingLook} headingLevel={Math.max(2, block.level)} />;
    }
    case 'formula':
      return <DisplayedFormula formula={block.formula} look={look} />;
    case 'list':
      return <ListView list={block} look={look} />;
    case 'table':
      return <TableView table={block} look={look} />;
    case 'box':
      return (
        <CourseBox kind={block.kind} title={block.title} look={look}>
          <Blocks blocks={block.blocks} look={look} />
        </CourseBox>
      );
    case 'reveal':
      return (
        <Reveal
          question={<Blocks blocks={block.question} look={look} />}
          answer={<Blocks blocks={block.answer} look={look} />}
          look={look}
        />
      );
    case 'quote':
      return (
        <View style={[styles.quote, { borderColor: look.colors.line }]}>
          <Blocks blocks={block.blocks} look={look} />
        </View>
      );
    case 'listing':
      return <ListingView listing={block} look={look} />;
    case 'figure':
      return <FigureView figure={block.figure} glyphs={look.glyphs} blanks={look.blanks} />;
    case 'image':
      return <ImageView image={block} look={look} />;
    case 'rule':
      return <View role="separator" style={[styles.rule, { backgroundColor: look.colors.line }]} />;
  }
});

/** Their parent sets the space between them. */
export function Blocks({ blocks, look }: { blocks: Block[]; look: Look }): ReactNode {
  return blocks.map((block, index) => <BlockView key={index} block={block} look={look} />);
}

function ListView({ list: { start, items }, look }: { list: Extract<Block, { type: 'list' }>; look: Look }): ReactNode {
  const markerOf = (index: number) => (start === undefined ? '•' : `${start + index}.`);
  const indent = look.fontSize * (0.4 + 0.55 * markerOf(items.length - 1).length);
  const itemLook: Look = { ...look, align: undefined, room: look.room - indent };
  const markerLook: Look = { ...itemLook, fontFamily: fonts.bold, color: look.color === 'text' ? 'ink' : look.color };
  return (
    <View role="list" style={styles.list}>
      {items.map((blocks, index) => {
        const [first, ...others] = blocks;
        const marker = (
          <View style={{ width: indent, marginLeft: -indent }}>
            <InlineText content={[markerOf(index)]} look={markerLook} />
          </View>
        );
        const startsWithText = first?.type === 'paragraph';
        return (
          <View key={index} role="listitem" style={[styles.list, { paddingLeft: indent }]}>
            {startsWithText ? <InlineText content={first.content} look={itemLook} marker={marker} /> : marker}
            <Blocks blocks={startsWithText ? others : blocks} look={itemLook} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  quote: { gap: space.sm, paddingLeft: space.md, borderLeftWidth: 2 },
  rule: { height: 1, marginVertical: space.sm },
});
