import { type ChoiceResponse, rightChoices, shuffledChoices } from '@cahier/core/practice/check-reply';
import { choose, NO_FOCUS, type Reply } from '@cahier/core/practice/reply';
import type { Document } from '@cahier/richtext/document';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { RichText } from '../../ui/rich-text/rich-text';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useShortcuts } from '../../ui/use-shortcuts';
import { Option } from './option';
import { useRevealedOnChange } from './reveal';
import { answerStrings } from './strings';

interface Props {
  response: ChoiceResponse<Document>;
  reply: Reply;
  seed: string;
  showsSolution?: boolean;
  onChange?: (reply: Reply) => void;
}

export function Choices({ response, reply, seed, showsSolution, onChange }: Props): ReactNode {
  const t = useStrings(answerStrings);
  const isTrueFalse = response.kind === 'trueFalse';
  const isMultiple = response.kind === 'multiple';
  // The justifications would give the verdict away.
  const isOffered = !isTrueFalse || reply.truth !== undefined || showsSolution;
  const choices = isOffered ? shuffledChoices(response, seed) : [];
  const list = useRevealedOnChange(choices.length);
  const pick = onChange && ((index: number) => onChange(choose(response, reply, index)));
  useShortcuts(
    Object.fromEntries(choices.map(([index], place) => [place + 1, () => pick?.(index)])),
    Boolean(pick) && reply.focus !== NO_FOCUS,
  );

  const markOf = (isRight: boolean, isChosen: boolean) => {
    if (showsSolution && isRight) return 'right';
    // While the student may try again, marking some of several choices would tell which to keep.
    return isChosen && (showsSolution || (reply.mark === 'wrong' && response.kind === 'choice')) ? 'wrong' : undefined;
  };

  return (
    <View ref={list} collapsable={false} style={styles.list}>
      {isTrueFalse && (
        <View role="radiogroup" style={styles.pair}>
          {[true, false].map((truth) => (
            <Option
              key={String(truth)}
              role="radio"
              checked={reply.truth === truth}
              mark={markOf(response.truth === truth, reply.truth === truth)}
              onPress={onChange && (() => onChange({ ...reply, truth, mark: undefined }))}
              style={styles.half}
            >
              <Text variant="strong">{truth ? t.true : t.false}</Text>
            </Option>
          ))}
        </View>
      )}
      {choices.length > 0 && response.kind !== 'choice' && (
        <Text variant="label" color="soft">
          {isMultiple ? t.several : t.justify}
        </Text>
      )}
      {choices.length > 0 && (
        <View role={isMultiple ? 'group' : 'radiogroup'} style={styles.list}>
          {choices.map(([index, choice]) => (
            <Option
              key={index}
              role={isMultiple ? 'checkbox' : 'radio'}
              checked={reply.chosen.includes(index)}
              mark={markOf(rightChoices(response).includes(index), reply.chosen.includes(index))}
              onPress={pick && (() => pick(index))}
            >
              <RichText document={choice} />
            </Option>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});
