import { useIsFocused } from 'expo-router';
import { type Ref, useEffect, useRef } from 'react';
import type { View } from 'react-native';

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return !activeElement || activeElement === body || activeElement.getClientRects().length === 0;
}

/** Focuses the content on arrival. On return, focuses the control that had the focus before. */
export function useScreenFocus(): Ref<View> {
  const contentRef = useRef<View>(null);
  const lastControl = useRef<HTMLElement>(null);
  const isCurrentScreen = useIsFocused();
  useEffect(() => {
    const content = contentRef.current;
    if (!isCurrentScreen || !(content instanceof HTMLElement)) return;
    const target = lastControl.current?.isConnected ? lastControl.current : content;
    if (isFocusLost()) target.focus({ preventScroll: true });

    const screen = content.closest('main');
    const recordControl = ({ target }: FocusEvent) => {
      // Refocusing a text field would open a touch device's keyboard.
      if (target instanceof HTMLElement && !target.matches('input, textarea')) lastControl.current = target;
    };
    screen?.addEventListener('focusin', recordControl);
    return () => screen?.removeEventListener('focusin', recordControl);
  }, [isCurrentScreen]);
  return contentRef;
}
