import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSetting } from '../../data/records/use-records';
import { useSession } from '../../data/session/use-session';
import { useStrings } from '../../i18n/strings';
import { Brand } from '../../ui/brand';
import { Button } from '../../ui/button';
import { PageTitle } from '../../ui/page-title';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { sizes, space } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { signInHref, signUpHref } from '../account/links';
import { SamplePage } from './sample-page';
import { onboardingStrings } from './strings';

const ROOM_FOR_PICTURE = 660;

export function WelcomeScreen(): ReactNode {
  const t = useStrings(onboardingStrings);
  const { height } = useWindowDimensions();
  const isLargeText = useLargeText();
  const { user } = useSession();
  if (useSetting('grade')) return <Redirect href="/" />;
  if (user) return <Redirect href="/grade" />;
  return (
    <Screen maxWidth={sizes.form} footer={<Entries />}>
      <PageTitle />
      <Brand />
      <View style={styles.pitch}>
        {height >= ROOM_FOR_PICTURE && !isLargeText && <SamplePage />}
        <Text variant="title" style={styles.headline}>
          {t.headline}
        </Text>
        <Text variant="reading" color="soft">
          {t.pitch}
        </Text>
      </View>
    </Screen>
  );
}

function Entries(): ReactNode {
  const t = useStrings(onboardingStrings);
  return (
    <>
      <Button label={t.startAsGuest} onPress={() => router.push('/grade')} />
      <View style={styles.accounts}>
        <Button variant="secondary" label={t.signUp} style={styles.account} onPress={() => router.push(signUpHref())} />
        <Button variant="secondary" label={t.signIn} style={styles.account} onPress={() => router.push(signInHref())} />
      </View>
      <Text variant="caption" color="soft" align="center">
        {t.guestNote}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  accounts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  account: { flexGrow: 1, paddingHorizontal: space.sm },
  headline: { fontSize: 32, lineHeight: 37, marginTop: space.xl },
});
