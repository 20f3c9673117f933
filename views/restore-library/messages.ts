import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  restoreTitle: {
    id: 'restoreLibrary.restoreTitle',
    defaultMessage: 'Restore my library',
  },
  restoreDescription: {
    id: 'restoreLibrary.restoreDescription',
    defaultMessage:
      'Enter the recovery key you saved, or scan it from Settings on your other device. Works already on this phone are kept and added to that library.',
  },
  restore: {id: 'restoreLibrary.restore', defaultMessage: 'Restore'},
  reconnectTitle: {
    id: 'restoreLibrary.reconnectTitle',
    defaultMessage: 'Reconnect',
  },
  reconnectDescription: {
    id: 'restoreLibrary.reconnectDescription',
    defaultMessage:
      'This phone is no longer connected to your cloud copy. Enter your recovery key to pick up where you left off. Nothing on this phone is deleted.',
  },
  reconnect: {id: 'restoreLibrary.reconnect', defaultMessage: 'Connect'},
  recoveryKey: {
    id: 'restoreLibrary.recoveryKey',
    defaultMessage: 'Recovery key',
  },
  keyPlaceholder: {
    id: 'restoreLibrary.keyPlaceholder',
    defaultMessage: 'Type the key, or paste the note you saved',
  },
  keyHint: {
    id: 'restoreLibrary.keyHint',
    defaultMessage: '30 letters and numbers, with or without dashes.',
  },
  keyInvalid: {
    id: 'restoreLibrary.keyInvalid',
    defaultMessage:
      'A recovery key has 30 letters and numbers. Check for a missing or extra one.',
  },
  keyUnknown: {
    id: 'restoreLibrary.keyUnknown',
    defaultMessage:
      'No library on this server has that key. Check it, and use your newest key if you’ve removed a device.',
  },
  scan: {id: 'restoreLibrary.scan', defaultMessage: 'Scan QR code'},
  scanHint: {
    id: 'restoreLibrary.scanHint',
    defaultMessage:
      'On your other device, open Settings, then Recovery key and devices.',
  },
  scanPurpose: {
    id: 'restoreLibrary.scanPurpose',
    defaultMessage: 'Recto uses the camera to read your recovery key.',
  },
  notAKey: {
    id: 'restoreLibrary.notAKey',
    defaultMessage: 'That code isn’t a Recto recovery key.',
  },
  typeInstead: {
    id: 'restoreLibrary.typeInstead',
    defaultMessage: 'Type the key instead',
  },
  remoteTitle: {
    id: 'restoreLibrary.remoteTitle',
    defaultMessage:
      '{count, plural, one {# original isn’t} other {# originals aren’t}} on this phone yet',
  },
  remoteDescription: {
    id: 'restoreLibrary.remoteDescription',
    defaultMessage:
      'If this key is for the same library, nothing is lost. If it’s for a different one, originals that haven’t downloaded stay behind in your earlier cloud copy.',
  },
  remoteConfirm: {
    id: 'restoreLibrary.remoteConfirm',
    defaultMessage: 'Continue',
  },
  startNew: {
    id: 'restoreLibrary.startNew',
    defaultMessage: 'Start a new cloud copy',
  },
  startNewTitle: {
    id: 'restoreLibrary.startNewTitle',
    defaultMessage: 'Start a new cloud copy?',
  },
  startNewDescription: {
    id: 'restoreLibrary.startNewDescription',
    defaultMessage:
      'The works on this phone are uploaded again under a new recovery key.{count, plural, =0 {} one { # original was never downloaded to this phone and will be missing.} other { # originals were never downloaded to this phone and will be missing.}}',
  },
  startNewConfirm: {
    id: 'restoreLibrary.startNewConfirm',
    defaultMessage: 'Start new copy',
  },
  restoringTitle: {
    id: 'restoreLibrary.restoringTitle',
    defaultMessage: 'Restoring your library',
  },
  restoringDescription: {
    id: 'restoreLibrary.restoringDescription',
    defaultMessage: 'This continues as long as Recto is open.',
  },
  keepUsingApp: {
    id: 'restoreLibrary.keepUsingApp',
    defaultMessage: 'Keep using Recto',
  },
} satisfies MessageTable;
