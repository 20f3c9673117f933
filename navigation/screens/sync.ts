import {ConflictReview} from '../../views/conflict-review/ConflictReview';
import {DuplicateNumbers} from '../../views/duplicate-numbers/DuplicateNumbers';
import {RecoveryKey} from '../../views/recovery-key/RecoveryKey';
import {
  ReconnectSync,
  RestoreLibrary,
} from '../../views/restore-library/RestoreLibrary';
import {SyncReview} from '../../views/sync-review/SyncReview';
import {SyncServer} from '../../views/sync-server/SyncServer';
import type {ScreenRegistry} from '../routes';

export const syncScreens: Partial<ScreenRegistry> = {
  ConflictReview: {Component: ConflictReview, presentation: 'sheet'},
  DuplicateNumbers: {Component: DuplicateNumbers, presentation: 'push'},
  ReconnectSync: {Component: ReconnectSync, presentation: 'modal'},
  RecoveryKey: {Component: RecoveryKey, presentation: 'push'},
  RestoreLibrary: {Component: RestoreLibrary, presentation: 'modal'},
  SyncReview: {Component: SyncReview, presentation: 'push'},
  SyncServer: {Component: SyncServer, presentation: 'modal'},
};
