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

/** A `next` parameter comes from a link that anyone may have written, so it must not lead to another site. */
export function withinApp(next: unknown): string {
  return typeof next === 'string' && /^\/[a-z]/.test(next) ? next : '/';
}

/** Ends a detour, such as signing in. `next` is uncovered if it is underneath, and otherwise takes the detour's place. */
export function returnTo(next: unknown): void {
  const href = withinApp(next);
  if (href === '/') goHome();
  else router.dismissTo(href);
}
