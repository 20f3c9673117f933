import {createHash, randomBytes} from 'node:crypto';
import {
  RECOVERY_KEY_LENGTH,
  encodeRecoveryKey,
  normalizeRecoveryKey,
} from '../sync/protocol/recoveryKey';

const TOKEN_BYTES = 32;

export function createToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function createRecoveryKey(): string {
  return encodeRecoveryKey(randomBytes(RECOVERY_KEY_LENGTH));
}

/** Tokens and keys are random, so they need neither a salt nor a slow hash. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function hashRecoveryKey(recoveryKey: string): string {
  return hashText(normalizeRecoveryKey(recoveryKey));
}
