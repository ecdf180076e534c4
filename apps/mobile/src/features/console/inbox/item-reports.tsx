import type { Inbox } from '@cahier/core/api/reports';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Chip } from '../../../ui/chip';
import { Sheet } from '../../../ui/sheet';
import { useFetched } from '../server';
import { consoleStrings } from '../strings';
import { ReportCard } from './report-card';
import { inboxStrings } from './strings';

/** In an item's form: what students have reported about it, if anything. */
export function ItemReports({ itemId }: { itemId: string }): ReactNode {
  const t = useStrings(inboxStrings);
  const { reports } = useStrings(consoleStrings);
  const inbox = useFetched<Inbox>(`/reports?itemId=${itemId}`).data;
  const [open, setOpen] = useState(false);
  if (!inbox?.total) return null;
  return (
    <>
      <Chip tone="wrong" icon={Flag} label={reports(inbox.total)} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t.title} onClose={() => setOpen(false)}>
        {inbox.reports.map((report) => (
          <ReportCard key={report.id} report={report} />
        ))}
      </Sheet>
    </>
  );
}
