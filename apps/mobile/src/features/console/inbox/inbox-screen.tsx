import type { Inbox } from '@cahier/core/api/reports';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { treeHref } from '../links';
import { useIsMarkdownSettled } from '../parts/markdown';
import { WaitingScreen } from '../parts/waiting-screen';
import { useFetched } from '../server';
import { ReportCard } from './report-card';
import { inboxStrings } from './strings';

export function ConsoleInboxScreen(): ReactNode {
  const t = useStrings(inboxStrings);
  const inbox = useFetched<Inbox>('/reports');
  const isMarkdownSettled = useIsMarkdownSettled();
  if (inbox.status !== 'ready') return <WaitingScreen {...inbox} />;
  if (!isMarkdownSettled) return <WaitingScreen status="loading" />;
  const { reports, total } = inbox.data;
  return (
    <Screen header={<Header title={t.title} fallback={treeHref()} />}>
      {total === 0 && <EmptyState icon={Flag} title={t.none} message={t.noneBody} />}
      {total > reports.length && <Text color="soft">{t.oldest(reports.length, total)}</Text>}
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} namesItem />
      ))}
    </Screen>
  );
}
