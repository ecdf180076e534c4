/** A keyword as it is compared: its accents and letter case do not matter. */
export function keyword(typed: string): string {
  return typed
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
