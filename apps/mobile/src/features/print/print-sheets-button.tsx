import type { ItemOfType } from '@cahier/core/content/items';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { usePacks } from '../../data/packs/use-pack';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { sheetsPage } from './sheets-page';
import { printStrings } from './strings';
import { usePrint } from './use-print';

/** The revision sheets that these chapters open to the student, if there are any. */
export function PrintSheetsButton({ chapterIds }: { chapterIds: string[] }): ReactNode {
  const t = useStrings(printStrings);
  const print = usePrint();
  const { packs, loading } = usePacks(chapterIds);
  const sheets = packs.flatMap(({ items }) => items.filter((item) => item.type === 'sheet'));
  if (sheets.length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon={Printer}
      label={t.sheets(sheets.length)}
      busy={loading}
      onPress={() => print(sheetsPage(sheets))}
    />
  );
}

export function PrintSheetIcon({ sheet }: { sheet: ItemOfType<'sheet'> }): ReactNode {
  const t = useStrings(printStrings);
  const print = usePrint();
  return <IconButton icon={Printer} label={t.sheets(1)} onPress={() => print(sheetsPage([sheet]))} />;
}
