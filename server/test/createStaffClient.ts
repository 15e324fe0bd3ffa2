import { randomUUID } from 'node:crypto';

import type { Env, Hono } from 'hono';

import type { AppDependencies } from '../src/dependencies.ts';
import { COMMAND_LINE_ACTOR } from '../src/staff/audit.ts';
import { createStaffMember } from '../src/staff/members.ts';
import type { StaffRole } from '../src/staff/tables.ts';
import { createTestClient } from './createTestClient.ts';

/** Creates a staff member and returns a client that is signed in as them. */
export async function createStaffClient(
  app: Hono<Env>,
  dependencies: AppDependencies,
  role: StaffRole,
) {
  const credentials = { email: `${randomUUID()}@example.org`, password: 'a-long-test-password' };
  const member = await createStaffMember(dependencies, COMMAND_LINE_ACTOR, {
    ...credentials,
    name: `Test ${role}`,
    role,
  });
  const headers = { Origin: dependencies.config.publicUrl };
  const response = await createTestClient(app, { headers }).post(
    '/admin/auth/sign-in/email',
    credentials,
  );
  const [cookie] = response.headers.getSetCookie()[0].split(';');
  const client = createTestClient(app, { headers: { ...headers, Cookie: cookie } });
  return { ...client, member, credentials, cookie };
}
