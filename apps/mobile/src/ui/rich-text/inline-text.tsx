import type { Inline, StyledText } from '@cahier/richtext/document';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import { fonts, space } from '../theme';
import { BlankView } from './blank-view';
import { FormulaDrawing, needsScrolling } from './formula-drawing';
import { codeLookOf, FLEX_ALIGN, type Look, pixelsPerUnit, textStyleOf } from './look';
import { SideScroll } from './side-scroll';
import { spokenAs } from './spoken-as';
import { inheritedStyle, WordGroup, WordText } from './word-elements';
import { type Part, spokenText, type Word, wordsOf } from './words';

/** The width of a space in Figtree. */
const SPACE_EM = 0.25;
/** Inline code up to this many characters does not wrap at its spaces. */
const MAX_UNBROKEN_CODE_LENGTH = 22;

interface Props {
  content: Inline[];
  look: Look;
  headingLevel?: number;
  /** A list's bullet. It joins the first line, to stay on its baseline when a fraction makes that line taller. */
  marker?: ReactNode;
}

/**
 * Text with formulas is a wrapping row of words and drawings. A view inside a `Text` would be simpler, but each
 * platform puts it at a different height.
 */
export function InlineText({ content, look, headingLevel, marker }: Props): ReactNode {
  const style = textStyleOf(look);
  const heading = headingLevel ? ({ role: 'heading', 'aria-level': headingLevel } as const) : undefined;
  if (content.every(isText)) {
    const text = (
      <Text allowFontScaling={false} {...heading} style={[styles.text, style, { textAlign: look.align }]}>
        {content.map((span, index) =>
          typeof span === 'string' ? (
            span
          ) : (
            <Text key={index} style={emphasisOf(span, look)}>
              {isShortCode(span) ? span.text.replaceAll(' ', '\u00A0') : span.text}
            </Text>
          ),
        )}
      </Text>
    );
    return marker ? (
      <View style={styles.marked}>
        {marker}
        {text}
      </View>
    ) : (
      text
    );
  }
  return (
    <View
      {...spokenAs(spokenText(content, look.blanks))}
      {...heading}
      style={[styles.lines, inheritedStyle(style), look.align && { justifyContent: FLEX_ALIGN[look.align] }]}
    >
      {marker}
      {wordsOf(content, look).map((word, index) => renderWord(word, index, style, look))}
    </View>
  );
}

function isText(inline: Inline): inline is string | StyledText {
  return typeof inline === 'string' || inline.type === 'text';
}

function isShortCode({ code, text }: StyledText): boolean {
  return code === true && text.length <= MAX_UNBROKEN_CODE_LENGTH;
}

function emphasisOf({ bold, italic, code }: StyledText, look: Look): TextStyle | undefined {
  if (code) {
    const { fontFamily, fontSize } = codeLookOf(look);
    return { fontFamily, fontSize, color: look.colors.text, backgroundColor: look.colors.well, borderRadius: space.xs };
  }
  if (bold) return styles.bold;
  return italic && styles.italic;
}

function renderWord({ parts, spaced }: Word, key: number, style: TextStyle, look: Look): ReactNode {
  const [only] = parts;
  if (only && parts.length === 1) return renderPart(only, spaced, key, style, look);
  return (
    <WordGroup key={key}>
      {parts.map((part, index) => renderPart(part, spaced && index === parts.length - 1, index, style, look))}
    </WordGroup>
  );
}

function renderPart(part: Part, spaced: boolean, key: number, style: TextStyle, look: Look): ReactNode {
  const marginRight = spaced ? look.fontSize * SPACE_EM : 0;
  switch (part.type) {
    case 'text': {
      const text = spaced && !part.code ? `${part.text}\u00A0` : part.text;
      const emphasis = emphasisOf(part, look);
      if (!emphasis)
        return (
          <WordText key={key} style={style}>
            {text}
          </WordText>
        );
      const codeBox = part.code && { marginRight, lineHeight: look.fontSize * 1.2 };
      return (
        <Text key={key} allowFontScaling={false} style={[styles.text, style, emphasis, codeBox]}>
          {text}
        </Text>
      );
    }
    case 'pieces': {
      const gap = marginRight + (part.pieces.at(-1)?.gap ?? 0) * pixelsPerUnit(look);
      const drawing = <FormulaDrawing key={key} pieces={part.pieces} look={look} gapAfter={gap} />;
      return part.pieces.some(({ width }) => needsScrolling(width, look)) ? (
        <SideScroll key={key}>{drawing}</SideScroll>
      ) : (
        drawing
      );
    }
    case 'blank':
      return (
        <View key={key} style={[styles.text, { marginRight }]}>
          <BlankView name={part.name} look={look} />
        </View>
      );
    case 'break':
      return <View key={key} style={styles.lineBreak} />;
  }
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexShrink: 1, maxWidth: '100%' },
  marked: { flexDirection: 'row' },
  lineBreak: { width: '100%' },
  bold: { fontFamily: fonts.bold },
  italic: { fontFamily: fonts.italic },
});
