import type { Page } from '@playwright/test';

import { setPermission } from '../device';
import { pressButton } from '../harness/navigation';
import { captureAfterText, captureScreen, captureSkeleton } from '../harness/screenshot';
import { expect, test } from '../harness/test';

const LONGEST_EVENT = {
  title:
    '🚀 Everything we learned from running forty-one autonomous agents in production for a whole year (and what we would never do again)',
  location: 'Upstairs at The Old Printing House and Bookbindery, entrance on Example Lane',
  speakers: ['Ada', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ivy']
    .map((name) => `${name} Example | Engineer`)
    .join('; '),
  description: [
    '## Agenda\n\n| Time | Topic |\n| --- | --- |\n| 18:30 | Doors & pizza |\n| 19:00 | **Talks** |',
    'Slides: https://example.com/a/very/long/path/that/has/no/spaces/in/it/at/all?utm=none',
    '> Bring questions.\n\n```\npip install agents\n```\n\n![Floor plan](https://example.com/plan.png)',
  ].join('\n\n'),
};

async function captureDetail(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Speakers' })).toBeVisible();
  await captureScreen(page, name);
}

test('events of the demo community', async ({ api, openApp }) => {
  const { member } = await api.seedDemoData();
  const page = await openApp(member);
  await captureAfterText(page, 'Live now', 'events-upcoming');

  await pressButton(page, /Evals that survive/);
  await captureDetail(page, 'event-live');
  await pressButton(page, /^Attendees/);
  await captureAfterText(page, 'People to meet', 'attendees');
  await page.getByRole('searchbox').fill('nobody');
  await captureAfterText(page, 'No matches.', 'attendees-no-matches');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /Build a retrieval agent/);
  await captureDetail(page, 'event-registered');
  await pressButton(page, 'Cancel');
  await captureAfterText(page, 'Keep my spot', 'event-cancel-sheet');
  await pressButton(page, 'Keep my spot');
  await pressButton(page, 'Back');

  await pressButton(page, /Voice agents/);
  await captureAfterText(page, 'Event is full.', 'event-full');
  await setPermission(page, 'notifications', 'granted');
  await pressButton(page, 'Tell me when a spot opens');
  await captureAfterText(page, 'Turn off', 'event-alert-on');
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Past' }).click();
  await captureAfterText(page, 'What broke', 'events-past');
  await pressButton(page, /What broke/);
  await captureDetail(page, 'event-past');
});

test('registration outcomes', async ({ api, openApp }) => {
  const event = await api.createEvent({
    type: 'social',
    title: 'Demo night and drinks',
    capacity: 4,
    description: 'No slides.',
  });
  const page = await openApp(await api.createMember('Ana Cruz'));
  await pressButton(page, /Demo night/);
  await setPermission(page, 'notifications', 'granted');
  await captureAfterText(page, 'No slides.', 'event-open');
  await pressButton(page, /^Attendees/);
  await captureAfterText(page, 'No one to show yet', 'attendees-empty');
  await pressButton(page, 'Back');

  await api.send('PUT', '/dev/pretix/behaviour', { data: { behaviour: 'failing' } });
  await pressButton(page, 'Register');
  await captureAfterText(page, "Couldn't book your spot", 'event-booking-failed');

  await api.send('PUT', '/dev/pretix/behaviour', { data: { behaviour: 'busy' } });
  await pressButton(page, 'Register');
  await captureAfterText(page, 'Booking your spot', 'event-booking-pending');

  await api.send('PUT', '/dev/pretix/behaviour', { data: { behaviour: 'normal' } });
  await api.send('POST', '/dev/clock', { data: { advanceSeconds: 120 } });
  await captureAfterText(page, "You're going", 'event-booking-confirmed');

  await api.send('PATCH', `/dev/events/${event.id}`, { data: { isCancelled: true } });
  await page.reload();
  await captureAfterText(page, 'Cancelled', 'events-cancelled');
  await pressButton(page, /Demo night/);
  await captureAfterText(page, 'This event was cancelled', 'event-cancelled');
});

test('an event with the longest text', async ({ api, openApp }) => {
  await api.send('POST', '/dev/events', {
    data: { ...LONGEST_EVENT, type: 'social', startsAt: new Date() },
  });
  await api.createEvent({ ...LONGEST_EVENT, type: 'workshop' });
  const page = await openApp(await api.createMember('Ana Cruz'));
  await captureAfterText(page, 'Live now', 'events-longest');

  await pressButton(page, 'Details');
  await captureDetail(page, 'event-longest');
  await captureScreen(page, 'event-longest-description', page.getByText('Floor plan'));
});

test('loading, empty, error and offline states', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember('Ana Cruz'));
  await captureAfterText(page, 'No upcoming events yet.', 'events-empty');

  await page.route(/scope=past/, () => {});
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureSkeleton(page, 'events-loading');

  await page.route(/scope=past/, (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureAfterText(page, "Couldn't load this", 'events-error');

  await api.createEvent();
  await page.reload();
  await expect(page.getByText('Evals that survive')).toBeVisible();
  await page.context().setOffline(true);
  await captureAfterText(page, 'Offline', 'events-offline');
  await pressButton(page, /Evals/);
  await captureAfterText(page, 'Speakers and details need', 'event-offline');
  await pressButton(page, /^Attendees/);
  await captureAfterText(page, 'Check your Wi-Fi', 'attendees-offline');
});

test('loading, error and not-found states of one event', async ({ api, openApp }) => {
  const event = await api.createEvent();
  const page = await openApp(await api.createMember('Ana Cruz'));
  await page.getByRole('tab', { name: 'Going' }).click();
  await captureAfterText(page, 'Nothing booked yet', 'events-going-empty');
  await pressButton(page, 'Browse events');

  const eventUrl = `${api.url}/events/${event.id}`;
  await page.route(eventUrl, (route) => route.fulfill({ status: 500, json: {} }));
  await page.route(/\/attendees/, () => {});
  await pressButton(page, /Evals/);
  await captureAfterText(page, "Couldn't load the speakers", 'event-error');
  await pressButton(page, /^Attendees/);
  await captureSkeleton(page, 'attendees-loading');
  await pressButton(page, 'Back');

  await page.route(eventUrl, (route) => route.fulfill({ status: 404, json: {} }));
  await pressButton(page, 'Retry');
  await captureAfterText(page, "isn't available", 'event-not-found');
});

test('an event that is opened from a notification', async ({ api, openApp }) => {
  const page = await openApp(await api.createMember('Ana Cruz'));
  await expect(page.getByText('No upcoming events yet.')).toBeVisible();
  const message = { key: 'reminder', title: '', body: '', eventId: crypto.randomUUID() };
  await page.route(`${api.url}/events/${message.eventId}`, () => {});

  await page.evaluate((tapped) => window.previewDevice.tapNotification(tapped), message);

  await captureSkeleton(page, 'event-loading');
});
