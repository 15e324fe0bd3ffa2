import { randomUUID } from 'node:crypto';

import { betterAuth } from 'better-auth';
import { hashPassword } from 'better-auth/crypto';
import { testUtils } from 'better-auth/plugins';
import type { Env, Hono } from 'hono';

import type { AppDependencies } from '../src/dependencies.ts';
import { createAuth } from '../src/staff/auth.ts';
import { insertStaffMember } from '../src/staff/members.ts';
import type { StaffRole } from '../src/staff/tables.ts';
import { createTestClient } from './createTestClient.ts';

const PASSWORD = 'a-long-test-password';
// Hashing is slow by design, so it happens once, and no session below verifies the password.
const PASSWORD_HASH = await hashPassword(PASSWORD);

async function createSessionCookie(dependencies: AppDependencies, userId: string) {
  const auth = betterAuth({ ...createAuth(dependencies).options, plugins: [testUtils()] });
  const [{ name, value }] = await (await auth.$context).test.getCookies({ userId });
  return `${name}=${value}`;
}

/** Creates a staff member and returns a client that is signed in as them. */
export async function createStaffClient(
  app: Hono<Env>,
  dependencies: AppDependencies,
  role: StaffRole,
) {
  const email = `${randomUUID()}@example.org`;
  const identity = { email, name: `Test ${role}`, role };
  const member = await insertStaffMember(dependencies.database, identity, PASSWORD_HASH);
  const cookie = await createSessionCookie(dependencies, member.id);
  const headers = { Origin: dependencies.config.publicUrl, Cookie: cookie };
  const client = createTestClient(app, { headers });
  return { ...client, member, credentials: { email, password: PASSWORD }, cookie };
}
