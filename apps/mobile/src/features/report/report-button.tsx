import type { ReportTarget } from '@cahier/core/api/reports';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { sizes } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ReportSheet } from './report-sheet';
import { reportStrings } from './strings';

/** A quiet link that opens the report sheet, for an item or for an AI answer about it. */
export function ReportButton(target: ReportTarget): ReactNode {
  const t = useStrings(reportStrings);
  const [open, setOpen] = useState(false);
  const label = target.aiAnswer ? t.reportAnswer : t.reportItem;
  return (
    <>
      <Touchable aria-label={label} onPress={() => setOpen(true)} style={styles.link}>
        <Icon icon={Flag} size={16} color="soft" />
        <Text variant="caption" color="soft">
          {label}
        </Text>
      </Touchable>
      {open ? <ReportSheet title={label} target={target} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
