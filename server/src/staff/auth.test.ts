import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';

const SIGN_IN_PATH = '/admin/auth/sign-in/email';
const SAME_SITE = { Origin: 'http://localhost:3000' };
const UNKNOWN_CREDENTIALS = { email: 'nobody@example.org', password: 'incorrect-password' };

test('every admin API route answers 401 when signed out', async () => {
  const { app, client } = await createTestApp();
  const routes = app.routes.filter(
    ({ path, method }) => path.startsWith('/admin/api/') && method !== 'ALL',
  );

  const responses = await Promise.all(routes.map(({ method, path }) => client.send(method, path)));

  expect(new Set(responses.map((response) => response.status))).toEqual(new Set([401]));
});

test('a signed-in member reads their session', async () => {
  const staff = await (await createTestApp()).signIn('editor');

  const { body } = await staff.get('/admin/api/session');

  expect(body).toMatchObject({ email: staff.member.email, role: 'editor' });
});

test('an incorrect password is refused', async () => {
  const { client, signIn } = await createTestApp();
  const { credentials } = await signIn();

  const response = await client.post(
    SIGN_IN_PATH,
    { ...credentials, password: 'incorrect' },
    SAME_SITE,
  );

  expect(response.status).toBe(401);
  expect(response.body.error.message).toBe('Invalid email or password');
});

test('sign-up does not exist', async () => {
  const { client } = await createTestApp();

  const response = await client.post('/admin/auth/sign-up/email', UNKNOWN_CREDENTIALS, SAME_SITE);

  expect(response.status).toBe(404);
});

test('the 11th sign-in attempt in a minute is refused, whatever address it claims', async () => {
  const { client } = await createTestApp();
  const statuses = [];

  for (let attempt = 1; attempt <= 11; attempt += 1) {
    const address = `192.0.2.${attempt}`;
    const headers = { ...SAME_SITE, 'X-Forwarded-For': address, 'X-Client-Address': address };
    statuses.push((await client.post(SIGN_IN_PATH, UNKNOWN_CREDENTIALS, headers)).status);
  }

  expect(statuses).toEqual([...Array(10).fill(401), 429]);
});

test('the session cookie is HttpOnly, Secure and SameSite over HTTPS', async () => {
  const origin = 'https://lotline.example.org';
  const { client, signIn } = await createTestApp({ environment: { PUBLIC_URL: origin } });
  const { credentials } = await signIn();

  const response = await client.post(SIGN_IN_PATH, credentials, { Origin: origin });

  expect(response.headers.get('Set-Cookie')?.split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict']),
  );
});

test('a form posted from another site is refused', async () => {
  const staff = await (await createTestApp()).signIn('administrator');

  const response = await staff.post('/admin/api/staff', new FormData(), {
    Origin: 'https://other.example.org',
  });

  expect(response.status).toBe(403);
});

test('signing out ends the session', async () => {
  const staff = await (await createTestApp()).signIn();

  await staff.post('/admin/auth/sign-out', {});

  expect((await staff.get('/admin/api/session')).status).toBe(401);
});

test('a password change is audited', async () => {
  const staff = await (await createTestApp()).signIn();

  await staff.post('/admin/auth/change-password', {
    currentPassword: staff.credentials.password,
    newPassword: 'another-long-password',
  });

  expect((await staff.get('/admin/api/audit')).body[0].summary).toBe('Changed their own password');
});

test.each([
  ['application/json', '{'],
  ['application/json', ''],
  ['application/json', 'null'],
  ['application/json', '{"email":"a@example.org","password":"a\\u0000"}'],
  ['application/x-www-form-urlencoded', 'email=%'],
  ['multipart/form-data', 'x'],
  ['text/plain', 'x'],
])('a sign-in with the %s body %s gets a 4xx error', async (contentType, text) => {
  const { client } = await createTestApp();
  const headers = { ...SAME_SITE, 'Content-Type': contentType };

  const { status, body } = await client.post(SIGN_IN_PATH, Buffer.from(text), headers);

  expect([Math.floor(status / 100), body.error.message]).toEqual([4, expect.any(String)]);
});
