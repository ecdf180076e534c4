import type { Report } from '@cahier/core/api/reports';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay, joinFacts } from '../../../i18n/format';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { Text } from '../../../ui/text';
import { contentStrings } from '../../content/strings';
import { reportStrings } from '../../report/strings';
import { editorHref } from '../links';
import { layout } from '../parts/layout';
import { Markdown } from '../parts/markdown';
import { useAction } from '../server';
import { inboxStrings } from './strings';

/** With `namesItem`, it also says which item it is about and leads there. */
export function ReportCard({ report, namesItem }: { report: Report; namesItem?: boolean }): ReactNode {
  const t = useStrings(inboxStrings);
  const { reasons } = useStrings(reportStrings);
  const { types } = useStrings(contentStrings);
  const day = formatDay(report.day, useLanguage(), { day: 'numeric', month: 'long' });
  const { run, busy } = useAction();
  const { itemId, seed } = report;
  return (
    <Card role="article">
      <Text variant="caption" color="soft">
        {namesItem ? joinFacts(report.chapterTitle, types[report.itemType], day) : day}
      </Text>
      {namesItem && <Markdown text={report.itemLabel} size={17} />}
      <Text variant="strong" color="wrong">
        {reasons[report.reason]}
      </Text>
      {report.comment ? <Text selectable>{report.comment}</Text> : null}
      {report.aiAnswer ? (
        <Card tone="neutral">
          <Text variant="label" color="soft">
            {t.aiAnswer}
          </Text>
          <Markdown text={report.aiAnswer} />
        </Card>
      ) : null}
      <View style={layout.wrap}>
        {namesItem && (
          <Chip label={seed ? t.openDraw : t.open} onPress={() => router.push(editorHref(itemId, { seed }))} />
        )}
        <Chip
          tone="right"
          icon={Check}
          label={t.close}
          busy={busy}
          onPress={() => run((_post, api) => api.request('DELETE', `/reports/${report.id}`))}
        />
      </View>
    </Card>
  );
}
