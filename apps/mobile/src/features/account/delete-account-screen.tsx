import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useApi } from '../../data/api/use-api';
import { useSession } from '../../data/session/use-session';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { goHome } from '../../ui/go-back';
import { Header } from '../../ui/header';
import { Cell, List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { sizes } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { ManageSubscriptionRows } from '../premium/manage-subscription';
import { shellStrings } from '../shell/strings';
import { ExportRow } from './export-row';
import { signInHref } from './links';
import { accountStrings } from './strings';

/** Also the web page for someone who no longer has the app, so it explains itself to a stranger. */
export function DeleteAccountScreen(): ReactNode {
  const t = useStrings(accountStrings);
  const { notices } = useStrings(shellStrings);
  const { user, expired, wipe } = useSession();
  const api = useApi();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    mutationFn: () => api.request('DELETE', '/account').then(wipe),
    onSuccess() {
      showToast(notices.accountDeleted, 'success');
      goHome();
    },
  });
  const isSignedIn = user !== null && !expired;
  const isConfirmed = t.deleteWords.includes(typed.trim().toUpperCase());

  const action = isSignedIn ? (
    <Button
      variant="danger"
      label={t.deleteForGood}
      disabled={!isConfirmed || !online}
      busy={deletion.isPending}
      onPress={deletion.mutate}
    />
  ) : (
    <Button label={t.signIn} onPress={() => router.push(signInHref('/delete-account'))} />
  );
  return (
    <Screen maxWidth={sizes.form} header={<Header fallback="/settings" />} title={t.delete}>
      <Text>{t.deleteWhat(user?.email)}</Text>
      <List tone="warning">
        <Cell>
          <Text variant="strong">{t.stillBilled}</Text>
          <Text variant="caption">{t.stillBilledBody}</Text>
        </Cell>
        <ManageSubscriptionRows />
      </List>
      {isSignedIn ? (
        <>
          <List>
            <ExportRow />
          </List>
          <TextField
            label={t.deleteConfirm}
            value={typed}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={setTyped}
          />
        </>
      ) : (
        <Text color="soft">{t.deleteSignIn}</Text>
      )}
      {!online && <Notice icon={WifiOff} tone="neutral" title={t.deleteOffline} />}
      {online && deletion.isError && <Notice icon={CircleAlert} tone="wrong" title={t.deleteFailed} />}
      {action}
    </Screen>
  );
}
