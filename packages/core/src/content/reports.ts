export const REPORT_REASONS = ['maths', 'refused', 'unclear', 'display', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_LIMITS = { commentCharacters: 1000, aiAnswerCharacters: 20_000 } as const;
