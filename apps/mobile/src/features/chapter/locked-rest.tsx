import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { paywallHref } from '../content/links';
import { chapterStrings } from './strings';

/** Locked questions and cards have no titles to list, so one row stands for them all. */
export function LockedRest({ title, href }: { title: string; href: string }): ReactNode {
  const t = useStrings(chapterStrings);
  return (
    <List>
      <Row
        icon={Lock}
        iconColor="soft"
        title={title}
        subtitle={t.withPremium}
        onPress={() => router.push(paywallHref(href))}
      />
    </List>
  );
}
