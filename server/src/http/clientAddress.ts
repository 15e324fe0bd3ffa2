import { isValidIP, normalizeIP } from '@better-auth/core/utils/ip';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/**
 * Returns the address to which rate limits apply; for IPv6, its /64 network. Each trusted proxy
 * appends one entry to X-Forwarded-For, and the client controls any entries before those.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  if (trustedProxyCount > 0) {
    const entries = context.req.header('X-Forwarded-For')?.split(',');
    const forwardedAddress = entries?.at(-trustedProxyCount)?.trim();
    if (forwardedAddress && isValidIP(forwardedAddress)) {
      return normalizeIP(forwardedAddress, { ipv6Subnet: 64 });
    }
  }
  const { address = '0.0.0.0', addressType } = getConnInfo(context).remote;
  return addressType === 'IPv6' ? normalizeIP(address, { ipv6Subnet: 64 }) : address;
}
