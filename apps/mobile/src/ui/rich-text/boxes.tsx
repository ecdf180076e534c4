import { BOX_LABELS } from '@cahier/richtext/box-labels';
import type { BoxKind, Inline } from '@cahier/richtext/document';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Card } from '../card';
import { Icon } from '../icon';
import { type ColorName, fonts, sizes, space, useTheme } from '../theme';
import { Touchable } from '../touchable';
import { InlineText } from './inline-text';
import { type Look, labelLookOf } from './look';
import { strings } from './strings';

const LABEL_COLORS: Record<BoxKind, ColorName> = {
  definition: 'ink',
  property: 'ink',
  theorem: 'ink',
  method: 'right',
  example: 'soft',
  remark: 'soft',
  proof: 'ink',
  mistake: 'wrong',
};

interface BoxProps {
  kind: BoxKind;
  title?: Inline[];
  look: Look;
  children: ReactNode;
}

/** What is to be learnt sits on a card. The rest only gets a line in the margin, so the cards stand out. */
export function CourseBox({ kind, title, look, children }: BoxProps): ReactNode {
  const heading = (
    <View style={styles.heading}>
      <InlineText content={[BOX_LABELS[kind]]} look={labelLookOf(look, LABEL_COLORS[kind])} />
      {title ? <InlineText content={title} look={{ ...look, fontFamily: fonts.bold, lineHeight: 1.35 }} /> : null}
    </View>
  );
  if (kind === 'proof') {
    return (
      <View style={[styles.aside, styles.proof, { borderColor: look.colors.line }]}>
        <Fold heading={() => heading}>{children}</Fold>
      </View>
    );
  }
  if (kind === 'example' || kind === 'remark') {
    return (
      <View style={[styles.aside, { borderColor: kind === 'example' ? look.colors.margin : look.colors.line }]}>
        {heading}
        {children}
      </View>
    );
  }
  return (
    <Card tone={kind === 'definition' ? 'ink' : 'plain'}>
      {heading}
      {children}
    </Card>
  );
}

export function Reveal({ question, answer, look }: { question: ReactNode; answer: ReactNode; look: Look }): ReactNode {
  const { showAnswer, hideAnswer } = useStrings(strings);
  const { scheme } = useTheme();
  const buttonLook: Look = { ...look, fontFamily: fonts.semibold, color: 'ink' };
  return (
    <Card tone={scheme === 'dark' ? 'plain' : 'warning'} style={{ borderColor: look.colors.highlighter }}>
      <InlineText content={['À toi']} look={labelLookOf(look, 'amber')} />
      {question}
      <Fold heading={(open) => <InlineText content={[open ? hideAnswer : showAnswer]} look={buttonLook} />}>
        {answer}
      </Fold>
    </Card>
  );
}

interface FoldProps {
  heading: (open: boolean) => ReactNode;
  children: ReactNode;
}

function Fold({ heading, children }: FoldProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
        <View style={styles.toggleLabel}>{heading(open)}</View>
        <Icon icon={open ? ChevronUp : ChevronDown} size={20} color="ink" />
      </Touchable>
      {open ? children : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  aside: { gap: space.sm, paddingLeft: space.md, paddingVertical: 2, marginVertical: space.xs, borderLeftWidth: 2 },
  proof: { paddingVertical: space.sm },
  // The target reaches into its parent's padding, so that it is tall enough for a thumb without looking so.
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingVertical: space.sm,
    marginVertical: -space.sm,
  },
  toggleLabel: { flex: 1 },
});
