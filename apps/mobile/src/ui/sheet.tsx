import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, type Ref, use, useLayoutEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../i18n/strings';
import { IconButton } from './icon-button';
import { uiStrings } from './strings';
import { Text } from './text';
import { fontScales, radius, space, useTheme } from './theme';
import { useEasedValue } from './use-eased-value';
import { useWide } from './use-wide';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** Lets a nested sheet hide its parent from screen readers. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | undefined>(undefined);

/** Rises from the bottom of a phone; sits in the middle of a wide screen. */
export function Sheet(props: Props): ReactNode {
  return props.visible ? <SheetModal {...props} /> : null;
}

function SheetModal(props: Props): ReactNode {
  const { colors } = useTheme();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(SetCoveredContext);
  useLayoutEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      // Only a browser portals a nested modal out of its parent. On a phone, the system hides the covered one.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={props.onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <SetCoveredContext value={setIsCovered}>
          <Panel {...props} />
        </SetCoveredContext>
        <Backdrop onPress={props.onClose} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Not a `Pressable`: in a browser, the modal's focus trap would give it the focus. */
function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Stops a touch browser from also clicking the control under the backdrop.
        event.preventDefault();
        onPress();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Panel({ title, onClose, footer, scrollRef, children }: Props): ReactNode {
  const t = useStrings(uiStrings);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const translateY = useEasedValue(0, { from: 48 });
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        wide && styles.floating,
        { backgroundColor: colors.page, boxShadow: `0 0 0 1px ${colors.line}` },
        { paddingBottom: Math.max(insets.bottom, space.lg), transform: [{ translateY }] },
      ]}
    >
      <View style={styles.top}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={fontScales.maxTitle} style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label={t.close} color="soft" onPress={onClose} />
      </View>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  floating: { borderRadius: radius.xl },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
});
