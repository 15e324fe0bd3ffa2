import { createRouter } from '../http/router.ts';
import type { StaffRole } from '../staff/tables.ts';

export interface SignedInStaff {
  id: string;
  name: string;
  email: string;
  role: StaffRole;
}

export interface AdminEnv {
  Variables: { staff: SignedInStaff };
}

/** Returns a router for paths under /admin/api. `context.var.staff` is the signed-in member. */
export function createAdminRouter() {
  return createRouter<AdminEnv>();
}
