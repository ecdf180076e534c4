import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../i18n/strings';
import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { PageTitle } from './page-title';
import { uiStrings } from './strings';
import { Text } from './text';
import { fontScales, space } from './theme';
import { useLargeText } from './use-large-text';

interface Props {
  title?: string;
  /** A cross ends a task; an arrow goes up a level. */
  leave?: 'back' | 'close';
  /** Where leaving goes when no screen is underneath. */
  fallback?: Href;
  /** Replaces going back. */
  onLeave?: () => void;
  /** Takes the title's place. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, leave = 'back', fallback, onLeave, children, trailing }: Props): ReactNode {
  const t = useStrings(uiStrings);
  const isLargeText = useLargeText();
  return (
    <View style={[styles.header, isLargeText && styles.wrapping]}>
      {title ? <PageTitle title={title} /> : null}
      <IconButton
        icon={leave === 'back' ? ArrowLeft : X}
        label={t[leave]}
        onPress={onLeave ?? (() => goBack(fallback))}
      />
      <View style={[styles.middle, isLargeText && title !== undefined && styles.wideTitle]}>
        {children ??
          (title ? (
            <Text
              role="heading"
              variant="strong"
              numberOfLines={isLargeText ? 3 : 2}
              maxFontSizeMultiplier={fontScales.maxTitle}
            >
              {title}
            </Text>
          ) : null)}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 6,
    paddingRight: space.lg,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end', paddingVertical: space.xs },
  wideTitle: { minWidth: '40%' },
  middle: { flex: 1, marginRight: space.xs },
});
