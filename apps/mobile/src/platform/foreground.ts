import { AppState } from 'react-native';

/** Tells when the app, or its browser tab, comes to the front or leaves it. */
export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status !== 'inactive') listener(status === 'active');
  });
  return () => subscription.remove();
}
