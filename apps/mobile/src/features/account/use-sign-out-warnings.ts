import { useQuery } from '@tanstack/react-query';
import { useDeviceState } from '../../data/device-context';
import { hasDrafts } from '../../data/drafts/drafts';
import { isUnfinished, WORKING_COPY_KEY_PREFIX } from '../../data/drafts/kept-drafts';
import { useSync } from '../../data/sync/use-sync';
import { useStrings } from '../../i18n/strings';
import { useStoredSitting } from '../exams/use-stored-sitting';
import { accountStrings } from './strings';

/** One sentence for each kind of work that exists only on this device. Storage is read each time `enabled` turns true. */
export function useSignOutWarnings(enabled: boolean): string[] {
  const t = useStrings(accountStrings);
  const { waiting, refused } = useSync();
  const owner = useDeviceState((state) => state.replica.owner);
  const sitting = useStoredSitting().draft;
  const { data: hasWorkingCopies } = useQuery({
    queryKey: ['working copies', owner],
    queryFn: () => hasDrafts(owner, WORKING_COPY_KEY_PREFIX),
    enabled,
  });

  const unsentCount = waiting + refused.length;
  const warnings: string[] = [];
  if (unsentCount > 0) warnings.push(t.signOutUnsent(unsentCount));
  if (isUnfinished(sitting)) warnings.push(t.signOutExam);
  if (hasWorkingCopies) warnings.push(t.signOutEdits);
  return warnings;
}
