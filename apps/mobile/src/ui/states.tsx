import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStrings } from '../i18n/strings';
import { Button } from './button';
import { Icon, type IconShape } from './icon';
import { uiStrings } from './strings';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { type Tone, TONES } from './tones';

interface EmptyProps {
  icon: IconShape;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'ink', action, children }: EmptyProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: colors[TONES[tone].ground] }]}>
        <Icon icon={icon} size={32} color={TONES[tone].text} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text color="soft" align="center" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

interface FailureProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: FailureProps): ReactNode {
  const t = useStrings(uiStrings);
  const action = onRetry && { label: t.retry, onPress: onRetry };
  return (
    <EmptyState
      icon={CircleAlert}
      tone="wrong"
      title={title ?? t.errorTitle}
      message={message ?? t.errorBody}
      action={action}
    />
  );
}

export function OfflineState({ title, message, onRetry }: FailureProps): ReactNode {
  const t = useStrings(uiStrings);
  const action = onRetry && { label: t.retry, onPress: onRetry };
  return (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title={title ?? t.offlineTitle}
      message={message ?? t.offlineBody}
      action={action}
    />
  );
}

export function LoadingState(): ReactNode {
  const t = useStrings(uiStrings);
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t.loading} size="large" color={colors.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, paddingVertical: space.xxl },
  disc: { padding: space.xl, marginBottom: space.sm, borderRadius: radius.pill },
  words: { maxWidth: 340 },
  action: { minWidth: 220, marginTop: space.md },
});
