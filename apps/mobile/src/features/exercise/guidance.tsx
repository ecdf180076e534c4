import type { Document } from '@cahier/richtext/document';
import { plainText } from '@cahier/richtext/plain-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { liveRegionProps } from '../../ui/announcements';
import { Card } from '../../ui/card';
import { RichText } from '../../ui/rich-text/rich-text';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { useChangeAnnouncement } from '../../ui/use-announcement';
import { useRevealedOnChange } from '../answer/reveal';
import { exerciseStrings } from './strings';

export function Hints({ hints, shown }: { hints: Document[]; shown: number }): ReactNode {
  const t = useStrings(exerciseStrings);
  const latest = useRevealedOnChange(shown);
  useRevealAnnouncement(hints[shown - 1]);
  return hints.slice(0, shown).map((hint, index) => (
    <View key={index} ref={index === shown - 1 ? latest : undefined} collapsable={false}>
      <Card tone="warning" role="status" style={styles.hint}>
        <Text variant="label" color="amber">
          {t.hint}
        </Text>
        <RichText document={hint} size={16} />
      </Card>
    </View>
  ));
}

export function Steps({ steps, shown = steps.length }: { steps: Document[]; shown?: number }): ReactNode {
  const t = useStrings(exerciseStrings);
  const { colors } = useTheme();
  const latest = useRevealedOnChange(shown);
  useRevealAnnouncement(steps[shown - 1]);
  if (shown === 0) return null;
  return (
    <Card {...liveRegionProps} style={styles.steps}>
      <Text variant="label" color="ink">
        {shown < steps.length ? `${t.solution} · ${shown} / ${steps.length}` : t.solution}
      </Text>
      {steps.slice(0, shown).map((step, index) => (
        <View
          key={index}
          ref={index === shown - 1 ? latest : undefined}
          collapsable={false}
          style={index > 0 && [styles.laterStep, { borderColor: colors.line }]}
        >
          <RichText document={step} size={16} />
        </View>
      ))}
    </Card>
  );
}

function useRevealAnnouncement(revealed: Document | undefined): void {
  useChangeAnnouncement(revealed && plainText(revealed.blocks));
}

const styles = StyleSheet.create({
  hint: { padding: space.md, gap: space.xs },
  steps: { padding: space.md },
  laterStep: { paddingTop: space.sm, borderTopWidth: 1 },
});
