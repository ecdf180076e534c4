export const AGE_BANDS = ['under15', '15to17', 'adult'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

/** In France a child under 15 cannot consent alone, and providers ask for a parent's agreement until 18. */
export function mayConsent(ageBand: AgeBand | undefined, parentAgrees: boolean): boolean {
  return ageBand === 'adult' || (ageBand === '15to17' && parentAgrees);
}
