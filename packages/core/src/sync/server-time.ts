/** The two clocks, read at the same instant. */
export interface ClockReading {
  deviceTime: number;
  serverTime: number;
}

const SET_BACK_MS = 3_600_000;

/** The server's time, as far as the device can tell. */
export function correctedTime(deviceTime: number, reading: ClockReading | undefined): number {
  if (!reading) return deviceTime;
  const elapsed = deviceTime - reading.deviceTime;
  // The clock was set back since, perhaps to the right time, so the offset no longer holds.
  if (elapsed < -SET_BACK_MS) return Math.max(deviceTime, reading.serverTime);
  return reading.serverTime + elapsed;
}
