import { expect, type APIRequestContext } from '@playwright/test';

import type { Me, UpdateMeData } from '../../src/api/generated';

const MINUTE_MS = 60_000;
const EVENT_DURATION_MINUTES = 120;
const THREE_DAYS_IN_MINUTES = 3 * 24 * 60;

export type TestMember = Me & { token: string };

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type RequestOptions = { as?: { token: string } } & Pick<
  NonNullable<Parameters<APIRequestContext['fetch']>[1]>,
  'data' | 'multipart'
>;

interface EventOptions {
  title?: string;
  /** Negative for an event that has started. */
  startsInMinutes?: number;
  capacity?: number;
  type?: 'talk' | 'workshop' | 'social';
  description?: string;
  location?: string;
  speakers?: string;
}

/** Arranges and inspects server state through the API and its dev routes. */
export function createApi(request: APIRequestContext, url: string) {
  /** Resolves to the JSON body. Fails the test unless the status is 2xx. */
  async function send<Body = void>(
    method: Method,
    path: string,
    { as, ...options }: RequestOptions = {},
  ) {
    const headers = as && { Authorization: `Bearer ${as.token}` };
    const response = await request.fetch(url + path, {
      method,
      headers,
      timeout: 120_000,
      ...options,
    });
    await expect(response).toBeOK();
    return (response.status() === 204 ? undefined : await response.json()) as Body;
  }

  /** Creates a member with an incomplete profile unless `email` has an account. */
  async function signIn(email: string): Promise<TestMember> {
    const { token } = await send<{ token: string }>('POST', '/dev/sessions', { data: { email } });
    return { ...(await send<Me>('GET', '/me', { as: { token } })), token };
  }

  async function createMember(
    name: string,
    profile: UpdateMeData['body'] = {},
  ): Promise<TestMember> {
    const { token } = await signIn(`${name.toLowerCase().replace(/[^a-z0-9]/g, '')}@example.com`);
    return {
      ...(await send<Me>('PATCH', '/me', { as: { token }, data: { name, ...profile } })),
      token,
    };
  }

  async function createOrganizer(name: string): Promise<TestMember> {
    const member = await createMember(name);
    await send('POST', '/dev/organizers', { data: { email: member.email } });
    return { ...member, isOrganizer: true };
  }

  async function createEvent({
    title = 'Evals that survive production',
    startsInMinutes = THREE_DAYS_IN_MINUTES,
    ...details
  }: EventOptions = {}) {
    const startsAt = new Date(Date.now() + startsInMinutes * MINUTE_MS);
    const endsAt = new Date(startsAt.getTime() + EVENT_DURATION_MINUTES * MINUTE_MS);
    const data = { title, startsAt, endsAt, ...details };
    const { id } = await send<{ id: string }>('POST', '/dev/events', { data });
    return { id, title };
  }

  async function registerMembers(event: { id: string }, ...members: TestMember[]): Promise<void> {
    for (const member of members)
      await send('POST', `/events/${event.id}/register`, { as: member });
  }

  async function getSignInCode(email: string): Promise<string> {
    const path = `/dev/sign-in-code?email=${encodeURIComponent(email)}`;
    return (await send<{ code: string }>('GET', path)).code;
  }

  /** Seeds the demo community and resolves to its two test logins. */
  async function seedDemoData() {
    await send('POST', '/dev/demo-data');
    return {
      member: await signIn('alex@example.com'),
      organizer: await signIn('priya@example.com'),
    };
  }

  return {
    url,
    send,
    signIn,
    createMember,
    createOrganizer,
    createEvent,
    registerMembers,
    getSignInCode,
    seedDemoData,
  };
}

export type Api = ReturnType<typeof createApi>;
