import type { Status } from '@cahier/core/api/authoring';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Text } from '../../../ui/text';
import { radius, space, useTheme } from '../../../ui/theme';
import { type Tone, TONES } from '../../../ui/tones';
import { consoleStrings } from '../strings';

const STATUS_TONES: Record<Status, Tone> = {
  draft: 'warning',
  edited: 'warning',
  published: 'right',
  withdrawn: 'neutral',
  deleted: 'wrong',
};

/** Smaller than a chip, so that several fit under a title. */
export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].ground] }]}>
      <Text variant="tiny" color={TONES[tone].text}>
        {label}
      </Text>
    </View>
  );
}

export function StatusBadge({ status, isUnsaved }: { status: Status; isUnsaved?: boolean }): ReactNode {
  const t = useStrings(consoleStrings);
  return isUnsaved ? (
    <Badge label={t.unsaved} tone="highlighter" />
  ) : (
    <Badge label={t.statuses[status]} tone={STATUS_TONES[status]} />
  );
}

const styles = StyleSheet.create({
  badge: { marginVertical: 2, paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.sm },
});
