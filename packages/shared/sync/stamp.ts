const DIGITS = 15;

/** Sorts before every stamp that `nextStamp` makes. */
export const FIRST_STAMP = `${'0'.repeat(DIGITS)}-0`;

/**
 * A hybrid logical clock: the time, moved past the latest stamp that this device has seen.
 * An edit therefore beats whatever it was made on top of, even on a phone whose clock is behind.
 */
export function nextStamp(latestSeen: string, now: number, deviceId: string): string {
  const tick = Math.max(Math.floor(now), Number(latestSeen.slice(0, DIGITS)) + 1);
  return `${String(tick).padStart(DIGITS, '0')}-${deviceId}`;
}
