import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { List, Row } from '../../../ui/list';
import type { ChoiceProps } from '../../../ui/segmented-control';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { radius, space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { layout } from './layout';

/** A field for one choice among many. */
export function Picker<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? value;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Touchable
        aria-label={`${label} : ${shown}`}
        onPress={() => setOpen(true)}
        style={[layout.row, styles.box, { backgroundColor: colors.card, borderColor: colors.outline }]}
      >
        <Text style={layout.fill}>{shown}</Text>
        <Icon icon={ChevronDown} size={18} color="soft" />
      </Touchable>
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <List>
          {options.map((option) => (
            <Row
              key={option.value}
              title={option.label}
              checked={option.value === value}
              trailing={option.value === value ? <Icon icon={Check} color="ink" /> : null}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </List>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { minHeight: 50, paddingHorizontal: space.md, borderWidth: 1, borderRadius: radius.md },
});
