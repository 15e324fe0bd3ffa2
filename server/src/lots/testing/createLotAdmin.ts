import { createTestApp } from '../../../test/createTestApp.ts';
import { auditEntries } from '../../staff/tables.ts';
import { insertLots } from './insertLots.ts';

/** Starts an app on 2027-01-13 that has the lot `ashgrove` and a signed-in staff member. */
export async function createLotAdmin() {
  const testApp = await createTestApp({ now: '2027-01-13T07:00:00-05:00' });
  await insertLots(testApp.dependencies, {});

  async function listAuditSummaries() {
    const entries = await testApp.database.select().from(auditEntries).orderBy(auditEntries.id);
    return entries.filter((entry) => entry.resource === 'lots').map((entry) => entry.summary);
  }

  return { ...testApp, staff: await testApp.signIn(), listAuditSummaries };
}
