export type WallClock = { date: string; weekday: number; minute: number };

const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formats.set(timeZone, format);
  return format;
}

function reading(year: number, month: number, day: number, hour: number, minute: number): WallClock {
  const midnight = new Date(Date.UTC(year, month - 1, day));
  return { date: midnight.toISOString().slice(0, 10), weekday: midnight.getUTCDay(), minute: hour * 60 + minute };
}

/** Without a zone this needs no Intl, which phones implement unevenly. */
export function wallClock(now: number, zone?: string): WallClock {
  if (zone === undefined) {
    const local = new Date(now);
    return reading(local.getFullYear(), local.getMonth() + 1, local.getDate(), local.getHours(), local.getMinutes());
  }
  const parts = formatFor(zone).formatToParts(now);
  const part = (type: Intl.DateTimeFormatPartTypes) => Number(parts.find((each) => each.type === type)?.value);
  return reading(part('year'), part('month'), part('day'), part('hour'), part('minute'));
}
