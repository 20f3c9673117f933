import type {Fault} from '../test/sync/injectFault';

/** The preview reaches the sync server under this path of its own origin, so the server needs no CORS. */
export const SYNC_PROXY_PATH = '/sync-server';

/** Holds a key of `PREVIEW_FAULTS`. As a cookie, it affects only the browser profile that set it. */
export const FAULT_COOKIE = 'syncFault';

export const PREVIEW_FAULTS: Record<string, Fault> = {
  none: {kind: 'none'},
  'delay-3s': {kind: 'delay', delayMs: 3000},
  'drop-requests': {kind: 'dropRequest'},
  'drop-responses': {kind: 'dropResponse'},
  'refuse-401': {kind: 'refuse', statusCode: 401},
  'refuse-503': {kind: 'refuse', statusCode: 503},
  'refuse-507': {kind: 'refuse', statusCode: 507},
};
