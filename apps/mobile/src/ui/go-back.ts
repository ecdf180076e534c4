import { type Href, router } from 'expo-router';

/** After a deep link or a reload there is no screen underneath, so Back goes up to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Shows Home with nothing stacked on it. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
