import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { TASKS } from '../jobs/tasks.ts';
import { staffSessions } from './tables.ts';

const SIGN_IN_PATH = '/admin/auth/sign-in/email';
const SAME_SITE = { Origin: 'http://localhost:3000' };
const NEW_MEMBER = {
  name: 'Vanpool desk',
  email: 'Vanpools@example.org',
  role: 'editor',
  password: 'a-long-first-password',
};

async function createAppWithStaff() {
  const { client, signIn } = await createTestApp();
  const [administrator, editor] = await Promise.all([signIn('administrator'), signIn('editor')]);
  return { client, administrator, editor, editorPath: `/admin/api/staff/${editor.member.id}` };
}

test('a member whom an administrator adds can sign in', async () => {
  const { client, administrator } = await createAppWithStaff();

  await administrator.post('/admin/api/staff', NEW_MEMBER);

  expect((await client.post(SIGN_IN_PATH, NEW_MEMBER, SAME_SITE)).status).toBe(200);
});

test('an email address that is in use is refused', async () => {
  const { administrator, editor } = await createAppWithStaff();

  const { body } = await administrator.post('/admin/api/staff', {
    ...NEW_MEMBER,
    email: editor.member.email.toUpperCase(),
  });

  expect(body.error.fields).toEqual({ email: 'A staff member already has this email address' });
});

test('an editor cannot manage staff', async () => {
  const { editor, editorPath } = await createAppWithStaff();

  const responses = await Promise.all([
    editor.get('/admin/api/staff'),
    editor.post('/admin/api/staff', NEW_MEMBER),
    editor.put(editorPath, { ...editor.member, role: 'administrator' }),
    editor.post(`${editorPath}/password`, NEW_MEMBER),
  ]);

  expect(responses.map((response) => response.status)).toEqual([403, 403, 403, 403]);
});

test('disabling a member ends their session', async () => {
  const { administrator, editor, editorPath } = await createAppWithStaff();

  await administrator.put(editorPath, { ...editor.member, isDisabled: true });

  expect((await editor.get('/admin/api/session')).status).toBe(401);
});

test('a disabled member cannot sign in', async () => {
  const { client, administrator, editor, editorPath } = await createAppWithStaff();

  await administrator.put(editorPath, { ...editor.member, isDisabled: true });

  expect((await client.post(SIGN_IN_PATH, editor.credentials, SAME_SITE)).status).toBe(403);
});

test('the last administrator cannot be demoted', async () => {
  const { administrator } = await createAppWithStaff();
  const { member } = administrator;

  const { body } = await administrator.put(`/admin/api/staff/${member.id}`, {
    ...member,
    role: 'editor',
  });

  expect(body.error.fields).toEqual({ role: 'At least one administrator must stay active' });
});

test('a reset replaces the password', async () => {
  const { client, administrator, editor, editorPath } = await createAppWithStaff();
  const password = 'a-long-second-password';

  await administrator.post(`${editorPath}/password`, { password });

  const withOld = await client.post(SIGN_IN_PATH, editor.credentials, SAME_SITE);
  const withNew = await client.post(SIGN_IN_PATH, { ...editor.credentials, password }, SAME_SITE);
  expect([withOld.status, withNew.status]).toEqual([401, 200]);
});

test('a save from an outdated form is refused', async () => {
  const { administrator, editor, editorPath } = await createAppWithStaff();
  await administrator.put(editorPath, { ...editor.member, name: 'First edit' });

  const response = await administrator.put(editorPath, { ...editor.member, name: 'Second edit' });

  expect(response.status).toBe(409);
  expect((await administrator.get(editorPath)).body.name).toBe('First edit');
});

test('the audit log names who changed what', async () => {
  const { administrator, editor, editorPath } = await createAppWithStaff();

  await administrator.put(editorPath, { ...editor.member, isDisabled: true });

  expect((await administrator.get('/admin/api/audit')).body[0]).toMatchObject({
    staffEmail: administrator.member.email,
    summary: 'Edited Test editor: disabled',
  });
});

test('the daily job deletes expired sessions only', async () => {
  const { database, dependencies, signIn } = await createTestApp();
  await signIn();
  await database.update(staffSessions).set({ expiresAt: new Date(0) });
  const { member } = await signIn();

  await TASKS.pruneRecords.run(dependencies);

  expect(await database.select().from(staffSessions)).toMatchObject([{ userId: member.id }]);
});
