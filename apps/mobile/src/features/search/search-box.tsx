import { QUERY_MAX_LENGTH } from '@cahier/core/search/search';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { useScaledTextProps } from '../../ui/font-scale';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { fonts, radius, sizes, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { searchStrings } from './strings';

/** Looks like the field that it leads to. */
export function SearchButton(): ReactNode {
  const t = useStrings(searchStrings);
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => router.push('/search')} style={[styles.box, { backgroundColor: colors.well }]}>
      <Icon icon={Search} size={20} color="soft" />
      <Text color="soft" style={styles.prompt}>
        {t.prompt}
      </Text>
    </Touchable>
  );
}

export function SearchField({ value, onChange }: { value: string; onChange: (value: string) => void }): ReactNode {
  const t = useStrings(searchStrings);
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const clear = () => {
    onChange('');
    input.current?.focus();
  };
  const scaledProps = useScaledTextProps([styles.input, { color: colors.text }]);
  return (
    <View style={[styles.box, { backgroundColor: colors.well }, hasFocus && { boxShadow: `0 0 0 2px ${colors.ink}` }]}>
      <Icon icon={Search} size={20} color="soft" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={t.title}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={QUERY_MAX_LENGTH}
        placeholder={t.placeholder}
        placeholderTextColor={colors.soft}
        value={value}
        onChangeText={onChange}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        {...scaledProps}
      />
      {value ? <IconButton icon={X} color="soft" label={t.clear} onPress={clear} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
  },
  prompt: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
