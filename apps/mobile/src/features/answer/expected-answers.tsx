import type { Field } from '@cahier/core/content/items';
import { shownAnswer } from '@cahier/core/practice/shown-answer';
import { answerToTex } from '@cahier/maths/answers/answer-tex';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { CodeText } from './code-text';
import { Labelled } from './paper/field-label';
import { answerStrings } from './strings';
import { Tex } from './tex';

export function ExpectedAnswers({ fields }: { fields: Field[] }): ReactNode {
  const t = useStrings(answerStrings);
  if (fields.length === 0) return null;
  return (
    <Card tone="ink">
      <Text variant="label" color="ink">
        {t.expected}
      </Text>
      {fields.map((field, index) => {
        const { kind, unit } = field.spec;
        const text = shownAnswer(field.spec);
        return (
          <Labelled key={index} field={field}>
            {kind === 'python' ? (
              <CodeText>{text}</CodeText>
            ) : (
              <View style={styles.quantity}>
                <View style={styles.value}>
                  <Tex tex={`\\displaystyle ${answerToTex(kind, text, unit) ?? text}`} plain={text} size={17} />
                </View>
                {unit ? <Text>{unit}</Text> : null}
              </View>
            )}
          </Labelled>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  value: { flexShrink: 1 },
});
