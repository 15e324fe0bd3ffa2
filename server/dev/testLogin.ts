import { eq } from 'drizzle-orm';

import type { AppDependencies } from '../src/dependencies.ts';
import { COMMAND_LINE_ACTOR } from '../src/staff/audit.ts';
import { createStaffMember } from '../src/staff/members.ts';
import { staffMembers } from '../src/staff/tables.ts';

export const TEST_LOGIN = {
  name: 'Test Administrator',
  email: 'admin@example.org',
  password: 'park-and-ride',
  role: 'administrator',
} as const;

export async function seedTestLogin(dependencies: AppDependencies): Promise<void> {
  const { database } = dependencies;
  if ((await database.$count(staffMembers, eq(staffMembers.email, TEST_LOGIN.email))) === 0) {
    await createStaffMember(dependencies, COMMAND_LINE_ACTOR, TEST_LOGIN);
  }
}
