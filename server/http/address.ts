import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import { isIPv6 } from 'node:net';

/**
 * Each proxy appends the address that it heard from to X-Forwarded-For. Whatever stands before
 * the entries of the trusted ones is the caller's own claim.
 */
export function networkOf(http: Context, trustedProxies: number): string {
  const forwarded = http.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded, getConnInfo(http).remote.address];
  const address = hops[Math.max(0, hops.length - 1 - trustedProxies)]?.trim() ?? '';
  // One subscriber has a whole /64.
  return isIPv6(address) && !address.includes('.') ? expandIPv6(address).slice(0, 19) : address;
}
