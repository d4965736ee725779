import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

/**
 * Honours `X-Forwarded-For` only as far as `TRUST_PROXY_HOPS` allows. An IPv6 address
 * yields its /64 prefix, since a client can choose any address within it.
 */
export function getClientAddress({ip = 'unknown'}: Request): string {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`)}/64`
    : String(address);
}

/** Tells guests apart for view counts: by app installation, or else by address. */
export function getGuestKey(request: Request): string {
  return (
    request.get('X-Installation-Id')?.slice(0, 40) ?? getClientAddress(request)
  );
}
