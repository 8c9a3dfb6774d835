export function hasEventStarted(event: { startsAt: string }, now: Date): boolean {
  return now.getTime() >= Date.parse(event.startsAt);
}

export function hasEventEnded(event: { endsAt: string }, now: Date): boolean {
  return now.getTime() >= Date.parse(event.endsAt);
}

/** Computed on the device, so that a cached event turns live without a connection. */
export function isEventLive(
  event: { status: string; liveFrom: string; liveUntil: string },
  now: Date,
): boolean {
  return (
    event.status !== 'cancelled' &&
    now.getTime() >= Date.parse(event.liveFrom) &&
    now.getTime() < Date.parse(event.liveUntil)
  );
}
