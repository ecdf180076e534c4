import type { Blank, Block, CodeSpan } from '@cahier/richtext/document';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { type ColorName, radius, space } from '../theme';
import { BlankView } from './blank-view';
import { InlineText } from './inline-text';
import { codeLookOf, type Look, labelLookOf, textStyleOf } from './look';
import { SideScroll } from './side-scroll';
import { spokenAs } from './spoken-as';
import { spokenText } from './words';

type Code = Exclude<CodeSpan, Blank>;

const SYNTAX_COLORS = {
  keyword: 'ink',
  builtin: 'purple',
  number: 'amber',
  string: 'right',
  comment: 'soft',
} satisfies Record<Exclude<Code, string>['type'], ColorName>;

export function ListingView({
  listing,
  look,
}: {
  listing: Extract<Block, { type: 'listing' }>;
  look: Look;
}): ReactNode {
  const { colors } = look;
  const isOutput = listing.language === 'output';
  return (
    <SideScroll style={[styles.frame, { borderColor: colors.line }, !isOutput && { backgroundColor: colors.well }]}>
      <View style={styles.lines}>
        {isOutput ? <InlineText content={['Sortie']} look={{ ...labelLookOf(look, 'soft'), align: 'left' }} /> : null}
        {listing.lines.map((spans, index) => (
          <Line key={index} spans={spans} look={codeLookOf(look)} />
        ))}
      </View>
    </SideScroll>
  );
}

function Line({ spans, look }: { spans: CodeSpan[]; look: Look }): ReactNode {
  if (spans.every(isCode)) return <CodeText spans={spans} look={look} />;
  return (
    <View {...spokenAs(spokenText(spans, look.blanks))} style={styles.line}>
      {spans.map((span, index) =>
        isCode(span) ? (
          <CodeText key={index} spans={[span]} look={look} />
        ) : (
          <BlankView key={index} name={span.name} look={look} />
        ),
      )}
    </View>
  );
}

function CodeText({ spans, look }: { spans: Code[]; look: Look }): ReactNode {
  return (
    <Text allowFontScaling={false} style={textStyleOf(look)}>
      {spans.length === 0 ? ' ' : null}
      {spans.map((span, index) =>
        typeof span === 'string' ? (
          span
        ) : (
          <Text key={index} style={{ color: look.colors[SYNTAX_COLORS[span.type]] }}>
            {span.text}
          </Text>
        ),
      )}
    </Text>
  );
}

function isCode(span: CodeSpan): span is Code {
  return typeof span === 'string' || span.type !== 'blank';
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  lines: { flexGrow: 1, padding: space.md },
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: 1 },
});
