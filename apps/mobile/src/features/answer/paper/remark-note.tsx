import { mistakesFr } from '@cahier/core/practice/mistakes-fr';
import { word } from '@cahier/core/practice/wording';
import type { Field } from '@cahier/core/content/items';
import type { Remark } from '@cahier/core/practice/judge-line';
import { plainText } from '@cahier/richtext/plain-text';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStrings, useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { RichText } from '../../../ui/rich-text/rich-text';
import { useCompiler } from '../../../ui/rich-text/use-compiler';
import { Text } from '../../../ui/text';
import { radius, space } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useRevealed } from '../reveal';
import { answerStrings } from '../strings';
import { mistakesEn } from '../wording/mistakes-en';
import { reasonStrings } from '../wording/reason-strings';
import { PaperLine } from './paper';

const mistakeStrings = defineStrings({ fr: mistakesFr, en: mistakesEn });

/** What a teacher would write under the line. The author's own explanation comes before the checker's. */
export function RemarkNote({ field, remark }: { field: Field; remark: Remark }): ReactNode {
  const { compile } = useCompiler();
  const sentence = useSentence(remark);
  const compiled = useMemo(() => (sentence ? compile?.(sentence).document : undefined), [compile, sentence]);
  const note = useRevealed(remark);
  const authored = remark.status === 'wrong' ? field.mistakes[remark.knownMistake ?? -1]?.explanation : undefined;
  const document = authored ?? compiled;
  useAnnouncement(document && plainText(document.blocks));
  if (!sentence) return null;

  return (
    <View ref={note} collapsable={false}>
      <PaperLine>
        <Card role="alert" tone={remark.status === 'wrong' ? 'wrong' : 'warning'} style={styles.note}>
          {document ? <RichText document={document} size={15} /> : <Text>{sentence}</Text>}
        </Card>
      </PaperLine>
    </View>
  );
}

function useSentence(remark: Remark): string | undefined {
  const t = useStrings(answerStrings);
  const reasons = useStrings(reasonStrings);
  const mistakes = useStrings(mistakeStrings);
  if (remark.status === 'right') return undefined;
  if (remark.status === 'unchecked') return t.unchecked;
  if (remark.status === 'wrong' && remark.mistake) return word(mistakes, remark.mistake);
  if (remark.status === 'follows' && remark.needsConclusion) return t.conclude;
  if (remark.reason) return word(reasons, remark.reason);
  return { wrong: t.wrong, again: t.undecided, follows: undefined }[remark.status];
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.md },
});
