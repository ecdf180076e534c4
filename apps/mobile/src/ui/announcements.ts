import { AccessibilityInfo, type ViewProps } from 'react-native';

/** Has VoiceOver or TalkBack speak `message` after its current utterance. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Empty on phones: iOS ignores `aria-live`, and Android would repeat what `announceMessage` says. */
export const liveRegionProps: Pick<ViewProps, 'aria-live'> = {};
