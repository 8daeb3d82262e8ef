const DAY_MS = 86_400_000;

/** How many minutes a clock is ahead of UTC at an instant. */
type Offsets = (instant: number) => number;

const enginesOwn: Offsets = (instant) => -Math.round(new Date(instant).getTimezoneOffset());

// It reads the clock's digits: Hermes spells a zone's name differently on each system.
function offsetsIn(timeZone: string): Offsets {
  const digits = { day: 'numeric', hour: 'numeric', minute: 'numeric', hour12: false } as const;
  const clock = new Intl.DateTimeFormat('en-US', { timeZone, ...digits });
  const ask: Offsets = (instant) => {
    const utc = new Date(instant);
    const [day, hour = 0, minute = 0] = clock.format(utc).match(/\d+/g)!.map(Number);
    const ahead = ((hour % 24) - utc.getUTCHours()) * 60 + minute - utc.getUTCMinutes();
    return day === utc.getUTCDate() ? ahead : ahead - Math.sign(ahead) * 24 * 60;
  };

  // Intl is slow, and an import asks for every row. Only a day on which the clocks change needs it.
  const known = new Map<number, number>();
  const atStartOf = (day: number): number => {
    if (!known.has(day)) known.set(day, ask(day * DAY_MS));
    return known.get(day)!;
  };
  return (instant) => {
    const day = Math.floor(instant / DAY_MS);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : ask(instant);
  };
}

let offsets = enginesOwn;

/** How many minutes this device's clock is ahead of UTC at the instant. */
export const minutesAheadAt: Offsets = (instant) => offsets(instant);

/** Sets the device's zone by its IANA name. With null, or an unknown name, it is the engine's own. */
export function setZone(name: string | null): void {
  try {
    offsets = name === null ? enginesOwn : offsetsIn(name);
  } catch {
    offsets = enginesOwn;
  }
}
