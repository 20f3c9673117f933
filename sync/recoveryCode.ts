import {isRecoveryKey} from './protocol/recoveryKey';

/** What the QR code of a recovery key holds. */
export interface RecoveryCode {
  recoveryKey: string;
  serverUrl: string;
}

export function encodeRecoveryCode({
  recoveryKey,
  serverUrl,
}: RecoveryCode): string {
  return `key:${recoveryKey}|server:${serverUrl}`;
}

export function parseRecoveryCode(text: string): RecoveryCode | null {
  const [, recoveryKey = '', serverUrl] =
    /^key:(.+)\|server:(.+)$/.exec(text) ?? [];
  return isRecoveryKey(recoveryKey) ? {recoveryKey, serverUrl} : null;
}

/** Picks the key out of a pasted note that holds more than the key. Other text is returned unchanged. */
export function extractRecoveryKey(text: string): string {
  return /\b[a-z\d]{5}(-[a-z\d]{5}){5}\b/i.exec(text)?.[0] ?? text;
}
