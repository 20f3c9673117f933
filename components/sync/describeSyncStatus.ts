import {isSameDay} from 'date-fns/isSameDay';
import type {IntlShape} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import type {TaskProgress} from '../../services/task';
import {classifyProblem} from '../../sync/errors';
import type {SyncStatus} from '../../sync/SyncStatus';
import {messages} from './messages';
import {problemMessages} from './problemMessages';

export interface SyncActivity {
  title: string;
  description?: string;
  progress?: TaskProgress;
  /** Present when something went wrong. */
  remedy?: 'retry' | 'reconnect';
}

export function describeLastSync(
  {formatMessage}: IntlShape,
  {lastSyncedAt}: SyncStatus,
  nowMs: number,
): string {
  if (lastSyncedAt === null) {
    return formatMessage(messages.neverSynced);
  }
  const time = new Date(lastSyncedAt);
  return formatMessage(
    isSameDay(time, nowMs)
      ? messages.lastSyncedToday
      : messages.lastSyncedEarlier,
    {time},
  );
}

/** Explains the failure of a request that the user started. */
export function describeSyncError(
  {formatMessage}: IntlShape,
  error: unknown,
): string {
  const problem = classifyProblem(error);
  const text = formatMessage(problemMessages[problem]);
  return ['disconnected', 'notASyncServer', 'storageFull'].includes(problem)
    ? text
    : formatMessage(problemMessages.withRetryAdvice, {problem: text});
}

/** Returns null when everything is synchronized. */
export function describeActivity(
  {formatMessage}: IntlShape,
  status: SyncStatus,
): SyncActivity | null {
  const {problem, progress, pendingCount, rejectedCount, remoteCount} = status;
  const pendingTitle = formatMessage(messages.pendingChanges, {
    count: pendingCount,
  });
  if (problem) {
    const description = formatMessage(problemMessages[problem]);
    const remedy = problem === 'disconnected' ? 'reconnect' : 'retry';
    return pendingCount === 0
      ? {title: formatMessage(messages.paused), description, remedy}
      : {
          title: pendingTitle,
          description: formatMessage(problemMessages.withPendingChanges, {
            problem: description,
            count: pendingCount,
          }),
          remedy,
        };
  }
  if (progress) {
    const {phase, completedCount, totalCount} = progress;
    const title = formatMessage(messages[phase]);
    return totalCount === null
      ? {
          title,
          description: formatMessage(messages.receivedCount, {
            count: completedCount,
          }),
        }
      : {
          title,
          description: formatMessage(commonMessages.progress, {
            completedCount,
            totalCount,
          }),
          progress: {completedCount, totalCount},
        };
  }
  if (pendingCount > 0 && rejectedCount > 0) {
    return {
      title: pendingTitle,
      description: formatMessage(messages.rejected, {count: rejectedCount}),
      remedy: 'retry',
    };
  }
  if (pendingCount > 0) {
    return {
      title: pendingTitle,
      description:
        status.awaitingWifiCount > 0
          ? formatMessage(messages.awaitingWifi)
          : undefined,
    };
  }
  if (remoteCount > 0) {
    return {
      title: formatMessage(messages.remoteOriginals, {count: remoteCount}),
      description: formatMessage(messages.remoteOriginalsDescription),
    };
  }
  return status.lastSyncedAt === null
    ? {title: formatMessage(messages.connecting)}
    : null;
}
