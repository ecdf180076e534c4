import type { Problem } from '@cahier/core/content/source';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { useScaledTextProps } from '../../../ui/font-scale';
import { Text } from '../../../ui/text';
import { fontScales, radius, space, useTheme } from '../../../ui/theme';
import { useRevealed } from '../../answer/reveal';
import { useInsertable } from '../insert/insertion';
import { layout } from '../parts/layout';
import { codeStyles } from './code-styles';
import { fieldStrings } from './strings';

const GUTTER = 44;

interface Props {
  body: string;
  onChange: (body: string) => void;
  problems: Problem[];
  /** Its line is scrolled into sight. */
  shownProblem?: Problem;
}

/**
 * A body as text, with numbered lines. An input cannot say where its lines wrap, so an unseen copy of the text lies
 * under it: the copy places the numbers and the marks, and gives the input its height.
 */
export function SourceField({ body, onChange, problems, shownProblem }: Props): ReactNode {
  const t = useStrings(fieldStrings);
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const { onFocus, ...input } = useInsertable(body, onChange);
  const faultyLines = new Set(problems.map(({ line }) => line));
  const scaledProps = useScaledTextProps([codeStyles.text, styles.input, { color: colors.text }]);
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: colors.outline },
        focused && { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
      ]}
    >
      <View aria-hidden style={styles.copy}>
        {body.split('\n').map((text, index) => (
          <Line
            key={index}
            number={index + 1}
            text={text}
            isFaulty={faultyLines.has(index + 1)}
            cue={shownProblem?.line === index + 1 ? shownProblem : undefined}
          />
        ))}
      </View>
      <View style={[styles.margin, { backgroundColor: colors.margin }]} />
      <TextInput
        {...input}
        aria-label={t.text}
        aria-invalid={problems.length > 0}
        keyboardAppearance={scheme}
        scrollEnabled={false}
        textBreakStrategy="simple"
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        {...scaledProps}
      />
    </View>
  );
}

const Line = memo(function Line(props: { number: number; text: string; isFaulty: boolean; cue?: Problem }) {
  const { number, text, isFaulty, cue } = props;
  const { colors } = useTheme();
  return (
    <View
      ref={useRevealed(cue)}
      collapsable={false}
      style={[styles.line, isFaulty && { backgroundColor: colors.wrongTint }]}
    >
      <Text
        variant="tiny"
        color={isFaulty ? 'wrong' : 'soft'}
        align="right"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScales.maxInGrid}
        style={styles.number}
      >
        {number}
      </Text>
      <Text textBreakStrategy="simple" style={[codeStyles.text, layout.fill, styles.unseen]}>
        {text || ' '}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { flexGrow: 1, minHeight: 220, borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  // The spare lines let the caret move down before the copy has grown.
  copy: { paddingTop: space.md, paddingBottom: 3 * codeStyles.text.lineHeight },
  margin: { position: 'absolute', top: 0, bottom: 0, left: GUTTER - space.sm, width: 1 },
  line: { flexDirection: 'row', paddingRight: space.md },
  number: { width: GUTTER, paddingRight: space.md, lineHeight: codeStyles.text.lineHeight },
  unseen: { opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    paddingTop: space.md,
    paddingBottom: 0,
    paddingLeft: GUTTER,
    paddingRight: space.md,
    overflow: 'hidden',
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
