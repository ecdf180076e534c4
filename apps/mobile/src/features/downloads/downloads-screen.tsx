import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useDownloads } from '../../data/packs/use-downloads';
import { formatSize, joinFacts } from '../../i18n/format';
import { useLanguage, useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { List, Row } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { RemoveDialog } from './remove-dialog';
import { downloadStrings } from './strings';
import { useDownloadsSummary } from './use-downloads-summary';
import { WholeYear } from './whole-year';

export function DownloadsScreen(): ReactNode {
  const t = useStrings(downloadStrings);
  const language = useLanguage();
  const chapters = useCatalogue().data?.chapters;
  const { packs, download } = useDownloads();
  const summary = useDownloadsSummary();
  const [removing, setRemoving] = useState<string[]>([]);

  const rows = packs.map(({ chapterId, sizeBytes, updateAvailable }) => {
    const title = chapters?.find((chapter) => chapter.id === chapterId)?.title ?? t.withdrawn;
    return (
      <Row
        key={chapterId}
        title={title}
        subtitle={joinFacts(formatSize(sizeBytes, language), updateAvailable && t.updateAvailable)}
        trailing={
          <>
            {updateAvailable && (
              <IconButton
                icon={RefreshCw}
                color="ink"
                label={t.update(title)}
                onPress={() => void download([chapterId])}
              />
            )}
            <IconButton icon={Trash} color="soft" label={t.remove(title)} onPress={() => setRemoving([chapterId])} />
          </>
        }
      />
    );
  });

  return (
    <Screen header={<Header title={t.title} fallback="/settings" />} footer={<WholeYear />}>
      {packs.length === 0 ? (
        <EmptyState icon={Download} title={t.none} message={t.noneBody} />
      ) : (
        <List title={summary}>{rows}</List>
      )}
      {packs.length > 1 && (
        <Button variant="quiet" label={t.removeAll} onPress={() => setRemoving(packs.map((pack) => pack.chapterId))} />
      )}
      <RemoveDialog chapterIds={removing} onClose={() => setRemoving([])} />
    </Screen>
  );
}
