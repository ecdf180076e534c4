import { useDownloads } from '../../data/packs/use-downloads';
import { formatSize, joinFacts } from '../../i18n/format';
import { useLanguage, useStrings } from '../../i18n/strings';
import { downloadStrings } from './strings';

/** "3 chapitres · 1,2 Mo". */
export function useDownloadsSummary(): string {
  const t = useStrings(downloadStrings);
  const language = useLanguage();
  const { packs } = useDownloads();
  const sizeBytes = packs.reduce((total, pack) => total + pack.sizeBytes, 0);
  return packs.length === 0 ? t.none : joinFacts(t.chapters(packs.length), formatSize(sizeBytes, language));
}
