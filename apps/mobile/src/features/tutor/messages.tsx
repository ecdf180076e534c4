import type { Exchange } from '@cahier/core/api/tutor';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { RichText } from '../../ui/rich-text/rich-text';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { ReportButton } from '../report/report-button';
import { tutorStrings } from './strings';
import type { Subject } from './use-conversation';

export function QuestionBubble({ text, about }: { text: string; about?: string }): ReactNode {
  return (
    <Card tone="solid" style={styles.bubble}>
      {about ? (
        <Text variant="tiny" color="onInk">
          {about}
        </Text>
      ) : null}
      <Text color="onInk">{text}</Text>
    </Card>
  );
}

export function AnswerCard({ exchange, source }: { exchange: Exchange; source: Subject['source'] }): ReactNode {
  const t = useStrings(tutorStrings);
  const { aiGenerated, answer, document } = exchange;
  const color = aiGenerated ? 'ink' : 'amber';
  return (
    <Card tone={aiGenerated ? 'plain' : 'warning'} style={[styles.answer, aiGenerated && styles.endsInLink]}>
      <View style={styles.label}>
        <Icon icon={aiGenerated ? Sparkles : Lightbulb} size={16} color={color} />
        <Text variant="label" color={color} style={styles.author}>
          {aiGenerated ? t.fromAi : t.writtenHint}
        </Text>
        {aiGenerated && (
          <Text variant="tiny" color="soft">
            {t.mayErr}
          </Text>
        )}
      </View>
      <RichText document={document} size={16} />
      {aiGenerated ? (
        <ReportButton {...source} aiAnswer={answer} />
      ) : (
        <Text variant="caption" color="soft">
          {t.writtenHintNote}
        </Text>
      )}
    </Card>
  );
}

export function Thinking(): ReactNode {
  const t = useStrings(tutorStrings);
  const { colors } = useTheme();
  return (
    <Card style={[styles.answer, styles.label]}>
      <ActivityIndicator aria-hidden size={16} color={colors.ink} />
      <Text color="soft">{t.thinking}</Text>
    </Card>
  );
}

export function Failure({ code, onRetry }: { code: string; onRetry: () => void }): ReactNode {
  const t = useStrings(tutorStrings);
  const lasting: Record<string, string> = {
    free_cap: t.freeCap,
    not_found: t.unavailable,
    premium_required: t.unavailable,
  };
  const title = lasting[code];
  if (title) return <Notice icon={CircleAlert} tone="warning" title={title} message={t.hintsRemain} />;
  return (
    <Notice
      icon={CircleAlert}
      tone="wrong"
      title={code === 'too_many_requests' ? t.tooMany : t.failed}
      message={t.failedBody}
      trailing={<Chip tone="plain" label={t.retry} onPress={onRetry} />}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    gap: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomRightRadius: space.xs,
  },
  answer: { padding: space.md, borderTopLeftRadius: space.xs },
  endsInLink: { paddingBottom: 0 },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  author: { flexGrow: 1 },
});
