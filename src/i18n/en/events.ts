import { common } from './common';

export const events = {
  title: 'Events',
  scopes: { upcoming: 'Upcoming', registered: 'Going', past: 'Past' },
  types: { talk: 'Talk', workshop: 'Workshop', social: 'Social' },
  empty: {
    upcoming: {
      title: 'No upcoming events yet.',
      message: "New talks, workshops and socials appear here as they're announced.",
      action: 'See past events',
    },
    registered: {
      title: 'Nothing booked yet',
      message: 'Events are free. Register for one and it will show up here.',
      action: common.browseEvents,
    },
    past: {
      title: 'No past events yet',
      message: 'After an event, come back here for its photos and who was there.',
      action: common.browseEvents,
    },
  },
  thisWeek: 'This week',
  nextWeek: 'Next week',
  liveNow: 'Live now',
  startsAt: (time: string) => `Starts at ${time}`,
  until: (time: string) => `Until ${time}`,
  endedAt: (time: string) => `Ended at ${time}`,
  checkIn: 'Check in',
  scan: 'Scan',
  details: 'Details',
  checkedIn: 'Checked in',
  registered: 'Registered',
  pending: 'Booking…',
  cancelled: 'Cancelled',
  full: 'Full',
  spotsLeft: (count: number) => (count === 1 ? '1 spot left' : `${count} spots left`),
  goingCount: (count: number) => (count === 0 ? 'No one yet' : `${count} going`),
  registeredCount: (count: number) => `${count} registered`,
  venueUnknown: 'Venue to be announced',
};
