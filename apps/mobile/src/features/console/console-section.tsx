import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useSession } from '../../data/session/use-session';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { treeHref } from './links';
import { consoleStrings } from './strings';

/** The way in, from Settings. */
export function ConsoleSection(): ReactNode {
  const t = useStrings(consoleStrings);
  if (!useSession().user?.isAuthor) return null;
  return (
    <List>
      <Row icon={NotebookPen} title={t.title} subtitle={t.about} onPress={() => router.push(treeHref())} />
    </List>
  );
}
