import type { ChapterRecord } from '@cahier/core/api/authoring';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Ring } from '../../../ui/ring';
import { treeStrings } from './strings';

export function ReviewRing({
  counts: { reviewed, published },
  size,
}: {
  counts: ChapterRecord['counts'];
  size: number;
}): ReactNode {
  const t = useStrings(treeStrings);
  return (
    <Ring
      label={t.shareReviewed}
      size={size}
      percent={published === 0 ? 0 : Math.floor((100 * reviewed) / published)}
    />
  );
}
