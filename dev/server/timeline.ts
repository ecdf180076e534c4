/** Requests with the same value in this header share a clock, so one journey can skip days beside another. */
export const TIMELINE_HEADER = 'x-dev-timeline';
