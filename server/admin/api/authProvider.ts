import type { AuthProvider } from 'react-admin';

import { api, getData, sendRequest, type Schemas } from './client.ts';

export type Session = Schemas['StaffSession'] & { clockOffsetMs: number };

let sessionRequest: Promise<Session> | undefined;

async function fetchSession(): Promise<Session> {
  try {
    const session = await getData(api.GET('/admin/api/session'));
    return { ...session, clockOffsetMs: Date.parse(session.now) - Date.now() };
  } catch (error) {
    sessionRequest = undefined;
    throw error;
  }
}

export function getSession(): Promise<Session> {
  return (sessionRequest ??= fetchSession());
}

export async function postToAuth(path: string, body: object): Promise<void> {
  await sendRequest(`/admin/auth/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

export const authProvider: AuthProvider = {
  async login({ email, password }: { email: string; password: string }) {
    await postToAuth('sign-in/email', { email: email.trim(), password });
    sessionRequest = undefined;
  },
  async logout() {
    // react-admin also calls this when the session fails to load, which must not end that session.
    if (sessionRequest) {
      await postToAuth('sign-out', {});
      sessionRequest = undefined;
    }
  },
  async checkAuth() {
    // `message: false` opens the sign-in page without a notification.
    await getSession().catch(() => Promise.reject({ message: false }));
  },
  // Rejecting would leave the page and lose its text. ExpiredSessionDialog handles a 401 instead.
  checkError: () => Promise.resolve(),
  async getIdentity() {
    const { id, name } = await getSession();
    return { id, fullName: name };
  },
  async canAccess({ resource }) {
    return resource !== 'staff' || (await getSession()).role === 'administrator';
  },
};
