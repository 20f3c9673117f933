import type {SyncServices} from '../../groups/sync';

export const syncServices: SyncServices = {};
