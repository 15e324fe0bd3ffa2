import { betterAuth } from 'better-auth';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { APIError, createAuthMiddleware, isAPIError } from 'better-auth/api';
import { eq } from 'drizzle-orm';

import type { AppDependencies } from '../dependencies.ts';
import { recordAudit } from './audit.ts';
import {
  signInRateLimits,
  staffCredentials,
  staffMembers,
  staffSessions,
  staffVerifications,
} from './tables.ts';

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;
export const CLIENT_ADDRESS_HEADER = 'x-client-address';

const SESSION_SECONDS = 12 * 3600;
const SESSION_RENEWAL_SECONDS = 3600;
const PASSWORD_ATTEMPT_LIMIT = { window: 60, max: 10 };

export function createAuth({ config, clock, database, logger }: AppDependencies) {
  async function refuseDisabledMember({ userId }: { userId: string }): Promise<void> {
    const [member] = await database.select().from(staffMembers).where(eq(staffMembers.id, userId));
    if (member.isDisabled) {
      throw new APIError('FORBIDDEN', {
        message: 'This account is disabled. Ask an administrator.',
      });
    }
  }

  const auditPasswordChange = createAuthMiddleware(async ({ path, context }) => {
    if (path === '/change-password' && context.session && !isAPIError(context.returned)) {
      const { user } = context.session;
      await recordAudit(database, clock, user, {
        resource: 'staff',
        recordId: user.id,
        summary: 'Changed their own password',
      });
    }
  });

  return betterAuth({
    baseURL: config.publicUrl,
    basePath: '/admin/auth',
    secret: config.authSecret,
    trustedOrigins: config.trustedOrigins,
    database: drizzleAdapter(database, {
      provider: 'pg',
      schema: {
        user: staffMembers,
        session: staffSessions,
        account: staffCredentials,
        verification: staffVerifications,
        rateLimit: signInRateLimits,
      },
    }),
    emailAndPassword: {
      enabled: true,
      disableSignUp: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
    },
    user: {
      additionalFields: {
        role: { type: ['administrator', 'editor'], input: false },
        isDisabled: { type: 'boolean', input: false },
      },
    },
    session: { expiresIn: SESSION_SECONDS, updateAge: SESSION_RENEWAL_SECONDS },
    rateLimit: {
      enabled: true,
      storage: 'database',
      customRules: {
        '/sign-in/email': PASSWORD_ATTEMPT_LIMIT,
        '/change-password': PASSWORD_ATTEMPT_LIMIT,
      },
    },
    databaseHooks: { session: { create: { before: refuseDisabledMember } } },
    hooks: { after: auditPasswordChange },
    advanced: {
      cookiePrefix: 'lotline',
      useSecureCookies: config.publicUrl.startsWith('https:'),
      defaultCookieAttributes: { sameSite: 'strict', path: '/admin' },
      disableOriginCheck: false,
      ipAddress: { ipAddressHeaders: [CLIENT_ADDRESS_HEADER] },
    },
    onAPIError: { throw: true },
    // better-auth's extra log arguments hold email addresses.
    logger: { level: 'error', log: (_level, message) => logger.warn(message) },
    telemetry: { enabled: false },
  });
}

export type Auth = ReturnType<typeof createAuth>;
