import { useStrings } from '../../i18n/strings';
import { printHtml } from '../../platform/print-html';
import { showToast } from '../../ui/toast';
import { printStrings } from './strings';

/** Opens the system's print dialog on a page, and says so if it cannot. */
export function usePrint(): (html: string) => void {
  const t = useStrings(printStrings);
  return (html) => void printHtml(html).catch(() => showToast(t.failed, 'error'));
}
