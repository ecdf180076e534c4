import type { Field } from '@cahier/core/content/items';
import { plainText } from '@cahier/richtext/plain-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { RichText } from '../../../ui/rich-text/rich-text';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { answerStrings } from '../strings';

/** What a screen reader calls a field. */
export function useFieldName({ blank, label }: Field): string {
  const t = useStrings(answerStrings);
  return [t.yourAnswer, blank && t.blank(blank), label && plainText(label.blocks)].filter(Boolean).join(', ');
}

interface Props {
  field: Field;
  /** "S =" would make no sense before a line of working. */
  isWorking?: boolean;
  children: ReactNode;
}

/** An answer after its field's label, on one line when both fit. */
export function Labelled({ field: { blank, label }, isWorking, children }: Props): ReactNode {
  const t = useStrings(answerStrings);
  if (isWorking || !(blank || label)) return children;
  return (
    <View style={styles.row}>
      {blank ? (
        <Text variant="label" color="soft">
          {t.blank(blank)}
        </Text>
      ) : null}
      {label && (
        <View style={styles.part}>
          <RichText document={label} />
        </View>
      )}
      <View style={styles.part}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  part: { maxWidth: '100%' },
});
