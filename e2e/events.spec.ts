import { getDeviceCalls, setPermission } from './device';
import type { Api, TestMember } from './harness/api';
import { pressButton } from './harness/navigation';
import { expect, test } from './harness/test';

const DAY_IN_MINUTES = 24 * 60;

async function listGuests(api: Api, event: { id: string }): Promise<string[]> {
  return (await api.send<{ items: string[] }>('GET', `/dev/events/${event.id}/guests`)).items;
}

function setPlatformBehaviour(api: Api, behaviour: string): Promise<void> {
  return api.send('PUT', '/dev/pretix/behaviour', { data: { behaviour } });
}

let ana: TestMember;

test.beforeEach(async ({ api }) => {
  ana = await api.createMember('Ana Cruz');
});

test('acceptance check 2: registering shows Registered and books the guest on the platform', async ({
  api,
  openApp,
}) => {
  const event = await api.createEvent();
  const page = await openApp(ana);
  await pressButton(page, /Evals/);

  await pressButton(page, 'Register');

  await expect(page.getByText('Registered', { exact: true }).last()).toBeVisible();
  await expect(page.getByText("You're going")).toBeVisible();
  expect(await listGuests(api, event)).toEqual([ana.email]);
});

test('cancelling frees the spot and empties Going', async ({ api, openApp }) => {
  const event = await api.createEvent();
  await api.registerMembers(event, ana);
  const page = await openApp(ana);
  await page.getByRole('tab', { name: 'Going' }).click();
  await pressButton(page, /Evals/);

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel registration');
  await pressButton(page, 'Back');

  await expect(page.getByText('Nothing booked yet')).toBeVisible();
  await expect.poll(() => listGuests(api, event)).toEqual([]);
});

test('a failed booking succeeds on the second try', async ({ api, openApp }) => {
  await api.createEvent();
  const page = await openApp(ana);
  await pressButton(page, /Evals/);
  await setPlatformBehaviour(api, 'failing');
  await pressButton(page, 'Register');
  await expect(page.getByText("Couldn't book your spot, try again.")).toBeVisible();
  await setPlatformBehaviour(api, 'normal');

  await pressButton(page, 'Register');

  await expect(page.getByText("You're going")).toBeVisible();
});

test('a deferred booking is confirmed without another press', async ({ api, openApp }) => {
  await api.createEvent();
  const page = await openApp(ana);
  await pressButton(page, /Evals/);
  await setPlatformBehaviour(api, 'busy');
  await pressButton(page, 'Register');
  await expect(page.getByText('Booking your spot…')).toBeVisible();

  await setPlatformBehaviour(api, 'normal');
  await api.send('POST', '/dev/clock', { data: { advanceSeconds: 120 } });

  await expect(page.getByText("You're going")).toBeVisible();
});

test('an availability alert notifies once when a spot opens', async ({ api, openApp }) => {
  const ben = await api.createMember('Ben Ode');
  const event = await api.createEvent({ capacity: 1 });
  await api.registerMembers(event, ben);
  await api.send('POST', '/dev/clock', { data: { advanceSeconds: 1 } });
  const page = await openApp(ana);
  await pressButton(page, /Evals/);
  await expect(page.getByText('Event is full.')).toBeVisible();
  await pressButton(page, 'Tell me when a spot opens');
  await expect(page.getByText("We'll tell you if a spot opens")).toBeVisible();

  await api.send('DELETE', `/events/${event.id}/register`, { as: ben });

  await expect
    .poll(async () => {
      await api.send('POST', '/dev/clock', { data: { advanceSeconds: 60 } });
      const { items } = await api.send<{ items: { kind: string }[] }>(
        'GET',
        `/dev/pushes?memberId=${ana.id}`,
      );
      return items.map(({ kind }) => kind);
    })
    .toEqual(['capacity_available']);
  await expect(page.getByRole('button', { name: 'Register', exact: true })).toBeVisible();
});

test('the calendar is offered right after registering', async ({ api, openApp }) => {
  await api.createEvent({ location: 'Canal Yard\n8 Example Wharf' });
  const page = await openApp(ana);
  await pressButton(page, /Evals/);
  await setPermission(page, 'notifications', 'granted');
  await pressButton(page, 'Register');

  await page.getByText('Add to calendar').click();

  expect(await getDeviceCalls(page, 'calendar.openEventDialog')).toEqual([
    [
      expect.objectContaining({
        timeZone: 'Europe/London',
        location: 'Canal Yard, 8 Example Wharf',
      }),
    ],
  ]);
});

test("a phone in Tokyo shows London's times on both sides of daylight saving", async ({
  api,
  openApp,
}) => {
  await api.send('POST', '/dev/events', {
    data: { title: 'Winter talk', startsAt: '2038-03-24T18:30:00Z' },
  });
  await api.send('POST', '/dev/events', {
    data: { title: 'Summer talk', startsAt: '2038-03-31T17:30:00Z' },
  });

  const page = await openApp(ana, { timezoneId: 'Asia/Tokyo' });

  await expect(page.getByRole('heading', { name: 'Wed 24 Mar' })).toBeVisible();
  await expect(page.getByText('18:30 · Foundry Hall')).toHaveCount(2);
  await pressButton(page, /Winter talk/);
  await expect(page.getByText('Wednesday 24 March')).toBeVisible();
  await expect(page.getByText('18:30 – 21:30 · London time')).toBeVisible();
});

test('a finished event moves to Past and keeps its gallery', async ({ api, openApp }) => {
  await api.createEvent({ startsInMinutes: -5 });
  await api.send('POST', '/dev/clock', { data: { advanceSeconds: 3 * DAY_IN_MINUTES * 60 } });
  const page = await openApp(ana);

  await pressButton(page, 'See past events');
  await pressButton(page, /Evals/);

  await expect(page.getByRole('button', { name: /^Gallery/ })).toBeVisible();
});

test('cached events are readable after a restart without the server', async ({ api, openApp }) => {
  await api.createEvent();
  const page = await openApp(ana);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Evals that survive'));
  await page.route(`${api.url}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByText('Evals that survive production')).toBeVisible();
});

test('an attendee is found without accents and opens their profile', async ({ api, openApp }) => {
  const event = await api.createEvent();
  await api.registerMembers(
    event,
    await api.createMember('José Díaz'),
    await api.createMember('Mei Lin'),
  );
  const page = await openApp(ana);
  await pressButton(page, /Evals/);
  await pressButton(page, /^Attendees/);

  await page.getByRole('searchbox', { name: 'Search attendees' }).fill('diaz');

  await expect(page.getByRole('button', { name: /Mei Lin/ })).toBeHidden();
  await pressButton(page, /José Díaz/);
  await expect(page.getByRole('heading', { name: 'José Díaz' })).toBeVisible();
});

test('a registered event that was never opened is readable offline', async ({ api, openApp }) => {
  const description = 'Bring a laptop.';
  await api.registerMembers(await api.createEvent(), ana);
  const event = await api.createEvent({
    title: 'Agents workshop',
    startsInMinutes: 10 * DAY_IN_MINUTES,
    description,
  });
  await api.registerMembers(event, ana);
  const page = await openApp(ana);
  await page.waitForFunction(
    (text) => Object.values(localStorage).join().includes(text),
    description,
  );
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'Going' }).click();
  await pressButton(page, /Agents workshop/);

  await expect(page.getByText(description)).toBeVisible();
});
