import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { announceMessage } from './announcements';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { useReducedMotion } from './use-reduced-motion';

export function showToast(message: string, kind: 'info' | 'success' | 'error' = 'info'): void {
  Toast.show({ type: kind, text1: message, visibilityTime: kind === 'error' ? 6000 : 3000 });
  announceMessage(message);
}

function Bubble({ icon, message }: { icon: IconShape; message?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.bubble, { backgroundColor: colors.text }]}>
      <Icon icon={icon} size={20} color="page" />
      <Text variant="label" color="page" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  info: ({ text1, isVisible }) => isVisible && <Bubble icon={Info} message={text1} />,
  success: ({ text1, isVisible }) => isVisible && <Bubble icon={CircleCheck} message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Bubble icon={CircleAlert} message={text1} />,
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

/** Toasts sit just under the header, so that they hide neither Back nor the main action. */
export function ToastHost(): ReactNode {
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 60} animationConfig={animationConfig} />;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
  message: { flexShrink: 1 },
});
