import { randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '@data/api/schema';
import type { Schemas } from '@data/api/types';
import { API_URL } from './addresses';

export const PASSWORD = 'cornerflag';
export const MONTEVIDEO_ID = 3441575;

export type TestUser = { userId: string; token: string; email: string; api: Client<paths> };
type Mail = { recipient: string; subject: string; body: string };

/** Returns the response body. Throws if the status is not 2xx. */
export async function getData<Data>(
  pendingResult: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await pendingResult;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

async function authenticateUser(
  path: '/v1/auth/sign-in' | '/v1/auth/sign-up',
  email: string,
): Promise<TestUser> {
  const session = await getData<Schemas['SessionResponse']>(
    createClient<paths>({ baseUrl: API_URL }).POST(path, { body: { email, password: PASSWORD } }),
  );
  const headers = { Authorization: `Bearer ${session.token}` };
  return { ...session, email, api: createClient<paths>({ baseUrl: API_URL, headers }) };
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function getSeededUser(
  role: 'player' | 'manager' | 'admin' | 'operator',
): Promise<TestUser> {
  return authenticateUser('/v1/auth/sign-in', `${role}@example.com`);
}

export function createUserWithoutProfile(): Promise<TestUser> {
  return authenticateUser('/v1/auth/sign-up', generateEmail());
}

export async function createUser(
  displayName: string,
  profile: Partial<Schemas['ProfileRequest']> = {},
): Promise<TestUser> {
  const user = await createUserWithoutProfile();
  await getData(
    user.api.PUT('/v1/me/profile', {
      body: {
        displayName,
        position: 'MID',
        foot: 'R',
        cityId: MONTEVIDEO_ID,
        visibility: 'public',
        ...profile,
      },
    }),
  );
  return user;
}

export async function createTeam(
  manager: TestUser,
  name: string,
  members: TestUser[] = [],
): Promise<Schemas['TeamResponse']> {
  const team = await getData(
    manager.api.POST('/v1/teams', { body: { name, cityId: MONTEVIDEO_ID } }),
  );
  for (const member of members) {
    await getData(member.api.POST('/v1/teams/join', { body: { inviteCode: team.inviteCode! } }));
  }
  return team;
}

export async function postDevCommand(command: string, body: object): Promise<void> {
  const response = await fetch(`${API_URL}/dev/${command}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`/dev/${command} returned ${response.status}`);
  }
}

/** Moves the server's clock and runs every job. */
export function advanceClock(seconds: number): Promise<void> {
  return postDevCommand('clock/advance', { seconds });
}

export function resetClock(): Promise<void> {
  return postDevCommand('clock/reset', {});
}

/** Lists the SMTP sink's mail for recipient, newest first. */
export async function listMail(recipient: string): Promise<Mail[]> {
  const response = await fetch(`${API_URL}/dev/mail?${new URLSearchParams({ recipient })}`);
  return response.json();
}

export async function findInLatestMail(recipient: string, pattern: RegExp): Promise<string> {
  const [mail] = await listMail(recipient);
  return mail!.body.match(pattern)![0];
}
