import type { ItemSummary } from '@cahier/core/content/items';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ReportButton } from './report-button';
import { reportStrings } from './strings';

interface Props {
  item: Pick<ItemSummary, 'id' | 'reviewer'>;
  /** Which draw of a drill is on the screen. */
  seed?: number;
}

/** Ends every item: the way to report it, and who has signed it off. */
export const ItemFooter = memo(function ItemFooter({ item, seed }: Props): ReactNode {
  const t = useStrings(reportStrings);
  return (
    <View style={styles.footer}>
      <ReportButton itemId={item.id} seed={seed} />
      {item.reviewer ? (
        <View style={styles.reviewer}>
          <Icon icon={BadgeCheck} size={16} color="right" />
          <Text variant="caption" color="soft" style={styles.name}>
            {t.reviewedBy(item.reviewer)}
          </Text>
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  reviewer: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
