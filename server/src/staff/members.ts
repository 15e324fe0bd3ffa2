import { randomUUID } from 'node:crypto';

import { hashPassword } from 'better-auth/crypto';
import { eq, lt, sql } from 'drizzle-orm';

import { assertCurrentVersion } from '../admin/versions.ts';
import type { Queryable } from '../db/database.ts';
import type { AppDependencies } from '../dependencies.ts';
import { createNotFoundError, createValidationError } from '../http/errors.ts';
import type { NewStaffMember, StaffEdit } from './adminContract.ts';
import { recordAudit, type Actor } from './audit.ts';
import { staffCredentials, staffMembers, staffSessions } from './tables.ts';

type Dependencies = Pick<AppDependencies, 'database' | 'clock'>;
type StaffMember = typeof staffMembers.$inferSelect;

export async function getStaffMember(database: Queryable, id: string): Promise<StaffMember> {
  const [member] = await database.select().from(staffMembers).where(eq(staffMembers.id, id));
  if (!member) {
    throw createNotFoundError('staff member', id);
  }
  return member;
}

export async function insertStaffMember(
  transaction: Queryable,
  identity: Omit<NewStaffMember, 'password'>,
  passwordHash: string,
): Promise<StaffMember> {
  const id = randomUUID();
  const [member] = await transaction
    .insert(staffMembers)
    .values({ id, ...identity })
    .onConflictDoNothing()
    .returning();
  if (!member) {
    throw createValidationError({ email: 'A staff member already has this email address' });
  }
  await transaction
    .insert(staffCredentials)
    .values({ id, userId: id, accountId: id, providerId: 'credential', password: passwordHash });
  return member;
}

export async function createStaffMember(
  { database, clock }: Dependencies,
  actor: Actor,
  { password, ...identity }: NewStaffMember,
): Promise<StaffMember> {
  const passwordHash = await hashPassword(password);
  return database.transaction(async (transaction) => {
    const member = await insertStaffMember(transaction, identity, passwordHash);
    await recordAudit(transaction, clock, actor, {
      resource: 'staff',
      recordId: member.id,
      summary: `Added ${member.name} as an ${member.role}`,
    });
    return member;
  });
}

function describeEdit(member: StaffMember, edit: StaffEdit): string {
  const changes = [
    edit.name !== member.name && `renamed to ${edit.name}`,
    edit.role !== member.role && `made an ${edit.role}`,
    edit.isDisabled !== member.isDisabled && (edit.isDisabled ? 'disabled' : 'enabled'),
  ].filter(Boolean);
  return `Edited ${member.name}: ${changes.join(', ') || 'no change'}`;
}

function isActiveAdministrator(member: Pick<StaffMember, 'role' | 'isDisabled'>): boolean {
  return member.role === 'administrator' && !member.isDisabled;
}

export function updateStaffMember(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
  edit: StaffEdit,
): Promise<StaffMember> {
  return database.transaction(async (transaction) => {
    // Locking every row stops two administrators from demoting each other at once.
    const members = await transaction
      .select()
      .from(staffMembers)
      .orderBy(staffMembers.id)
      .for('update');
    const member = await getStaffMember(transaction, id);
    assertCurrentVersion(member, edit.version);
    if (!members.some((other) => isActiveAdministrator(other.id === id ? edit : other))) {
      throw createValidationError({ role: 'At least one administrator must stay active' });
    }
    const [updatedMember] = await transaction
      .update(staffMembers)
      .set({ ...edit, version: member.version + 1 })
      .where(eq(staffMembers.id, id))
      .returning();
    if (edit.isDisabled) {
      await transaction.delete(staffSessions).where(eq(staffSessions.userId, id));
    }
    await recordAudit(transaction, clock, actor, {
      resource: 'staff',
      recordId: id,
      summary: describeEdit(member, edit),
    });
    return updatedMember;
  });
}

/** Also ends the member's sessions. */
export async function resetPassword(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.transaction(async (transaction) => {
    const member = await getStaffMember(transaction, id);
    await transaction
      .update(staffCredentials)
      .set({ password: passwordHash })
      .where(eq(staffCredentials.userId, id));
    await transaction.delete(staffSessions).where(eq(staffSessions.userId, id));
    await recordAudit(transaction, clock, actor, {
      resource: 'staff',
      recordId: id,
      summary: `Reset the password of ${member.name}`,
    });
  });
}

/** better-auth deletes an expired session only if its cookie returns. Each holds an IP address. */
export async function pruneStaffSessions(database: Queryable): Promise<void> {
  await database.delete(staffSessions).where(lt(staffSessions.expiresAt, sql`now()`));
}
