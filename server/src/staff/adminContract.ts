import { createRoute, z } from '@hono/zod-openapi';

import { createListQuerySchema, describeList } from '../admin/list.ts';
import { editErrorResponses, versionSchema } from '../admin/versions.ts';
import {
  createTextSchema,
  describeJson,
  describeJsonBody,
  idParamsSchema,
  instantSchema,
  invalidRequestResponse,
  notFoundResponse,
} from '../http/schemas.ts';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './auth.ts';
import { STAFF_ROLES } from './tables.ts';

const identitySchema = z.object({
  name: createTextSchema(1, 100),
  email: z.email().max(254).toLowerCase(),
  role: z.enum(STAFF_ROLES),
});

const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH);

export const newStaffMemberSchema = identitySchema.extend({ password: passwordSchema });

const staffEditSchema = identitySchema
  .omit({ email: true })
  .extend({ isDisabled: z.boolean(), version: versionSchema });

const staffMemberSchema = identitySchema
  .extend({ id: z.string(), isDisabled: z.boolean(), version: z.int(), createdAt: instantSchema })
  .openapi('StaffMember');

const sessionSchema = identitySchema
  .extend({ id: z.string(), timeZone: z.string(), now: instantSchema })
  .openapi('StaffSession');

export type NewStaffMember = z.infer<typeof newStaffMemberSchema>;
export type StaffEdit = z.infer<typeof staffEditSchema>;

const memberResponse = { 200: describeJson(staffMemberSchema, 'The staff member.') };

export const getSessionRoute = createRoute({
  method: 'get',
  path: '/session',
  responses: { 200: describeJson(sessionSchema, "The signed-in member and the program's time.") },
});

export const listStaffRoute = createRoute({
  method: 'get',
  path: '/staff',
  request: { query: createListQuerySchema(['name', 'email', 'role', 'createdAt'], z.object({})) },
  responses: describeList(staffMemberSchema),
});

export const getStaffMemberRoute = createRoute({
  method: 'get',
  path: '/staff/{id}',
  request: { params: idParamsSchema },
  responses: { ...memberResponse, ...notFoundResponse },
});

export const createStaffMemberRoute = createRoute({
  method: 'post',
  path: '/staff',
  request: { body: describeJsonBody(newStaffMemberSchema) },
  responses: { ...memberResponse, ...invalidRequestResponse },
});

export const updateStaffMemberRoute = createRoute({
  method: 'put',
  path: '/staff/{id}',
  request: { params: idParamsSchema, body: describeJsonBody(staffEditSchema) },
  responses: { ...memberResponse, ...editErrorResponses },
});

export const resetPasswordRoute = createRoute({
  method: 'post',
  path: '/staff/{id}/password',
  request: {
    params: idParamsSchema,
    body: describeJsonBody(z.object({ password: passwordSchema })),
  },
  responses: {
    204: { description: "The password is set and the member's sessions are ended." },
    ...invalidRequestResponse,
    ...notFoundResponse,
  },
});
