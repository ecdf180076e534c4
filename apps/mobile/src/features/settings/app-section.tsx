import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { legalStrings } from '../legal/strings';
import { settingsStrings } from './strings';

export function AppSection(): ReactNode {
  const t = useStrings(settingsStrings);
  const { terms } = useStrings(legalStrings);
  return (
    <List title={t.app}>
      <Row icon={Info} title={t.about} onPress={() => router.push('/about')} />
      <Row icon={ScrollText} title={terms} onPress={() => router.push('/terms')} />
    </List>
  );
}
