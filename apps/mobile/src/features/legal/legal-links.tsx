import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Text } from '../../ui/text';
import { TextLink, TextLinks } from '../../ui/text-link';
import { legalStrings } from './strings';

/** What the student is agreeing to, and where to read it. */
export function LegalLinks({ note }: { note: string }): ReactNode {
  const t = useStrings(legalStrings);
  return (
    <View>
      <Text variant="caption" color="soft">
        {note}
      </Text>
      <TextLinks>
        <TextLink label={t.terms} onPress={() => router.push('/terms')} />
        <TextLink label={t.privacy} onPress={() => router.push('/privacy')} />
      </TextLinks>
    </View>
  );
}
