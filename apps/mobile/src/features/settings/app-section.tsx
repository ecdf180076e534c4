import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { settingsStrings } from './strings';

export function AppSection(): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <List title={t.app}>
      <Row icon={Info} title={t.about} onPress={() => router.push('/about')} />
    </List>
  );
}
