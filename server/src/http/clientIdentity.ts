import type {Request} from 'express';

/** Honours `X-Forwarded-For` only as far as `TRUST_PROXY_HOPS` allows. */
export function getClientAddress(request: Request): string {
  return request.ip ?? 'unknown';
}

/** Tells guests apart for view counts: by app installation, or else by address. */
export function getGuestKey(request: Request): string {
  return (
    request.get('X-Installation-Id')?.slice(0, 40) ?? getClientAddress(request)
  );
}
