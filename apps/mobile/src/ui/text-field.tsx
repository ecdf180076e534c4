import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { ErrorText } from './error-text';
import { useScaledTextProps } from './font-scale';
import { Text } from './text';
import { fonts, radius, space, useTheme } from './theme';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Sits inside the field, at its end: an `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, trailing, style, onFocus, onBlur, ...props }: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const restingEdge = focused ? colors.ink : colors.outline;
  const edge = error ? colors.wrong : restingEdge;
  const scaledProps = useScaledTextProps([
    styles.input,
    props.multiline && styles.multiline,
    { color: colors.text },
    style,
  ]);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: edge },
          focused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.soft}
          keyboardAppearance={scheme}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...scaledProps}
        />
        {trailing}
      </View>
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <Text variant="caption" color="soft">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: space.md,
    fontFamily: fonts.regular,
    fontSize: 17,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
