import type {MessageTable} from '../../i18n/MessageTable';

export const problemMessages = {
  offline: {id: 'syncProblem.offline', defaultMessage: 'You’re offline.'},
  unreachable: {
    id: 'syncProblem.unreachable',
    defaultMessage: 'The sync server can’t be reached.',
  },
  disconnected: {
    id: 'syncProblem.disconnected',
    defaultMessage: 'This phone is no longer connected to your cloud copy.',
  },
  rateLimited: {
    id: 'syncProblem.rateLimited',
    defaultMessage: 'The server has had too many requests from this network.',
  },
  quotaExceeded: {
    id: 'syncProblem.quotaExceeded',
    defaultMessage:
      'Your cloud storage is full. Ask whoever runs the server for more space.',
  },
  serverFailure: {
    id: 'syncProblem.serverFailure',
    defaultMessage: 'The sync server is having trouble.',
  },
  notASyncServer: {
    id: 'syncProblem.notASyncServer',
    defaultMessage:
      'That address didn’t answer like a sync server. Check it, and whether this network needs a sign-in.',
  },
  storageFull: {
    id: 'syncProblem.storageFull',
    defaultMessage: 'This phone is almost full. Free up some space.',
  },
  unexpected: {
    id: 'syncProblem.unexpected',
    defaultMessage: 'Something went wrong.',
  },
  withPendingChanges: {
    id: 'syncProblem.withPendingChanges',
    defaultMessage:
      '{problem} {count, plural, one {It’s} other {They’re}} safe on this phone.',
  },
  withRetryAdvice: {
    id: 'syncProblem.withRetryAdvice',
    defaultMessage: '{problem} Try again later.',
  },
} satisfies MessageTable;
