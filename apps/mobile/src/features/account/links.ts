/** Once signed in, the student is led to `next`. A screen that is still underneath is found as it was left. */
export function signInHref(next = '/'): string {
  return `/sign-in?next=${encodeURIComponent(next)}`;
}

export function signUpHref(next = '/'): string {
  return `/sign-up?next=${encodeURIComponent(next)}`;
}
