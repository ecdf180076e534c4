import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useDownloads } from '../../data/packs/use-downloads';
import { formatSize, joinFacts } from '../../i18n/format';
import { useLanguage, useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import { RemoveDialog } from './remove-dialog';
import { downloadStrings } from './strings';

export function DownloadToggle({ chapterId }: { chapterId: string }): ReactNode {
  const t = useStrings(downloadStrings);
  const language = useLanguage();
  const { packs, progress, download } = useDownloads();
  const [removing, setRemoving] = useState<string[]>([]);
  const pack = packs.find((candidate) => candidate.chapterId === chapterId);
  const start = () => void download([chapterId]);

  if (progress?.chapterIds.includes(chapterId)) return <Chip busy label={t.downloading} />;
  if (!pack) return <Chip icon={Download} label={t.download} selected={false} onPress={start} />;
  if (pack.updateAvailable) return <Chip icon={RefreshCw} tone="warning" label={t.updateAvailable} onPress={start} />;
  return (
    <>
      <Chip
        icon={CircleCheck}
        tone="right"
        label={joinFacts(t.downloaded, formatSize(pack.sizeBytes, language))}
        selected
        onPress={() => setRemoving([chapterId])}
      />
      <RemoveDialog chapterIds={removing} onClose={() => setRemoving([])} />
    </>
  );
}
