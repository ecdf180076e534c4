import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useDownloads } from '../../data/packs/use-downloads';
import { useSetting } from '../../data/records/use-records';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { downloadStrings } from './strings';

/** Downloads what is missing or out of date in the student's grade, exam problems included. */
export function WholeYear(): ReactNode {
  const t = useStrings(downloadStrings);
  const grade = useSetting('grade');
  const online = useOnline();
  const year = useCatalogue().data?.chapters.filter((chapter) => chapter.grade === grade) ?? [];
  const { packs, progress, download, cancel } = useDownloads();
  const upToDate = new Set(packs.filter((pack) => !pack.updateAvailable).map((pack) => pack.chapterId));
  const missing = year.map((chapter) => chapter.id).filter((id) => !upToDate.has(id));

  if (progress) {
    return (
      <Card>
        <Text variant="strong">{t.progress(progress.done, progress.total)}</Text>
        <ProgressBar value={progress.done / progress.total} label={t.downloading} />
        <Button variant="quiet" label={t.stop} onPress={cancel} />
      </Card>
    );
  }
  if (year.length === 0) return null;
  if (missing.length === 0) return <Notice icon={CircleCheck} tone="right" title={t.yearDone} />;
  if (!online) return <Notice icon={WifiOff} tone="warning" title={t.needsConnection} />;

  const startDownload = () => void download(missing);
  const isUpdateOnly = missing.every((id) => packs.some((pack) => pack.chapterId === id));
  if (isUpdateOnly) return <Button icon={RefreshCw} label={t.updateYear} onPress={startDownload} />;
  return <Button icon={Download} label={t.wholeYear} onPress={startDownload} />;
}
