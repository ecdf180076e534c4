import { useEffect, useRef } from 'react';
import { announceMessage } from './announcements';

/** Announces `message` to a phone's screen reader on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** Like `useAnnouncement`, but silent on mount: for content that may be restored from an earlier visit. */
export function useChangeAnnouncement(message: string | undefined): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessage.current) announceMessage(message);
    previousMessage.current = message;
  }, [message]);
}
