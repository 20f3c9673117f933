import {millisecondsInDay} from 'date-fns/constants';
import type {Catalog} from '../../catalog/Catalog';
import type {StoreEntitlement} from '../../services/BillingService';

interface Entitlement extends StoreEntitlement {
  active: boolean;
  lastVerifiedAt: string;
}

export type StudioStatus =
  | {kind: 'none' | 'expired'}
  /** `unverified` is past its expiry, and the store has not been reached since. */
  | {kind: 'renewing' | 'ending' | 'unverified'; endsAt: string | null};

const OFFLINE_GRACE_MS = 7 * millisecondsInDay;
/** In its own grace period the store confirms a subscription long after `expiresAt`. A confirmation lasts this long. */
const VERIFICATION_LIFETIME_MS = millisecondsInDay;

export class StudioRequiredError extends Error {
  readonly name = 'StudioRequiredError';

  constructor(status: StudioStatus) {
    super(`The operation requires Studio, whose status is "${status.kind}"`);
  }
}

async function readEntitlement({
  database,
}: Catalog): Promise<Entitlement | null> {
  const [row] = await database.selectRows<
    Omit<Entitlement, 'active' | 'willRenew'> & {
      active: number;
      willRenew: number;
    }
  >('SELECT * FROM entitlement');
  return row
    ? {...row, active: row.active === 1, willRenew: row.willRenew === 1}
    : null;
}

/** Records the store's answer. `null` ends a stored entitlement at once. */
export async function saveEntitlement(
  {database, clock}: Catalog,
  entitlement: StoreEntitlement | null,
): Promise<void> {
  const now = new Date(clock.getTimeMs()).toISOString();
  if (entitlement) {
    await database.runStatement(
      'REPLACE INTO entitlement (id, active, productId, expiresAt, willRenew, lastVerifiedAt) VALUES (1, 1, ?, ?, ?, ?)',
      [
        entitlement.productId,
        entitlement.expiresAt,
        Number(entitlement.willRenew),
        now,
      ],
    );
  } else {
    await database.runStatement(
      'UPDATE entitlement SET active = 0, lastVerifiedAt = ?',
      [now],
    );
  }
}

/** Reads only the stored entitlement, so it works offline. */
export async function getStudioStatus(catalog: Catalog): Promise<StudioStatus> {
  const entitlement = await readEntitlement(catalog);
  if (!entitlement?.active) {
    return {kind: entitlement ? 'expired' : 'none'};
  }
  const {expiresAt, lastVerifiedAt, willRenew} = entitlement;
  const nowMs = catalog.clock.getTimeMs();
  if (expiresAt === null || nowMs <= Date.parse(expiresAt)) {
    return {kind: willRenew ? 'renewing' : 'ending', endsAt: expiresAt};
  }
  const deadlineMs = Math.max(
    Date.parse(expiresAt) + OFFLINE_GRACE_MS,
    Date.parse(lastVerifiedAt) + VERIFICATION_LIFETIME_MS,
  );
  return nowMs <= deadlineMs
    ? {kind: 'unverified', endsAt: new Date(deadlineMs).toISOString()}
    : {kind: 'expired'};
}

export function isEntitled(status: StudioStatus): boolean {
  return status.kind !== 'none' && status.kind !== 'expired';
}

/** The check behind documents, ZIP export and presets. Throws `StudioRequiredError`. */
export async function assertEntitled(catalog: Catalog): Promise<void> {
  const status = await getStudioStatus(catalog);
  if (!isEntitled(status)) {
    throw new StudioRequiredError(status);
  }
}
