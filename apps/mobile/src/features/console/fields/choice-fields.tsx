import type { QuestionForm } from '@cahier/core/authoring/question-form';
import { CONTENT_LIMITS } from '@cahier/core/content/limits';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { sizes } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { layout } from '../parts/layout';
import type { FormProps } from './form-props';
import { RichField } from './rich-field';
import { fieldStrings } from './strings';

export function ChoiceFields({ form: { choices, mode }, onChange, errorOf }: FormProps<QuestionForm>): ReactNode {
  const t = useStrings(fieldStrings);
  const edit = (index: number, changes: Partial<QuestionForm['choices'][number]>) =>
    onChange({ choices: choices.map((choice, at) => (at === index ? { ...choice, ...changes } : choice)) });
  return (
    <>
      <Text variant="caption" color="soft">
        {mode === 'choice' ? t.choicesHint : t.justificationsHint}
      </Text>
      {choices.map(({ text, isRight }, index) => (
        <View key={index} style={styles.choice}>
          <Touchable
            role="checkbox"
            aria-label={t.isRight(index + 1)}
            aria-checked={isRight}
            onPress={() => edit(index, { isRight: !isRight })}
            style={[styles.beside, styles.tick]}
          >
            <Icon icon={isRight ? SquareCheck : Square} size={26} color={isRight ? 'right' : 'soft'} />
          </Touchable>
          <View style={layout.fill}>
            <RichField
              label={t.choice(index + 1)}
              leastLines={1}
              value={text}
              error={errorOf(text, `choice${index}`)}
              onChange={(next) => edit(index, { text: next })}
            />
          </View>
          <View style={styles.beside}>
            <IconButton
              icon={X}
              color="soft"
              label={t.removeChoice(index + 1)}
              onPress={() => onChange({ choices: choices.filter((_choice, at) => at !== index) })}
            />
          </View>
        </View>
      ))}
      <View style={layout.wrap}>
        <Chip
          icon={Plus}
          label={t.addChoice}
          disabled={choices.length >= CONTENT_LIMITS.choices}
          onPress={() => onChange({ choices: [...choices, { text: '', isRight: choices.length === 0 }] })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'flex-start' },
  // Level with the input, under its label.
  beside: { marginTop: 28 },
  tick: { width: sizes.target, height: sizes.target, justifyContent: 'center' },
});
