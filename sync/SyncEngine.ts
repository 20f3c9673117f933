import {Mutex} from 'async-mutex';
import type {RemoteLibrary} from '../catalog/Catalog';
import {listRemotePaths} from '../catalog/files/listRemotePaths';
import {downloadFile} from './cycle/downloadFiles';
import {retryInvalidRecords} from './cycle/pullChanges';
import {runSyncCycle} from './cycle/runSyncCycle';
import {FileState, type SyncSession} from './cycle/SyncSession';
import {OfflineError, SyncDisabledError, classifyProblem} from './errors';
import {
  ensureFirstRegistration,
  finishKeyReplacement,
  openAuthorizedTransport,
} from './registration';
import type {SyncDependencies} from './SyncDependencies';
import {
  INITIAL_SYNC_STATUS,
  type SyncStatus,
  readStoredStatus,
} from './SyncStatus';

export interface SyncSettings {
  isEnabled: boolean;
  /** Empty if neither the build nor the user has named a server. */
  serverUrl: string;
  uploadsOnWifiOnly: boolean;
}

/** The app around the engine: it stores the settings and displays the results. */
interface SyncHost {
  getSettings(): SyncSettings;
  updateSettings(changes: Partial<SyncSettings>): void;
  onStatusChange(status: SyncStatus): void;
  onCatalogChange(): void;
}

/** Sync is off until the app has loaded its settings and attached itself. */
const DETACHED_HOST: SyncHost = {
  getSettings: () => ({
    isEnabled: false,
    serverUrl: '',
    uploadsOnWifiOnly: true,
  }),
  updateSettings() {},
  onStatusChange() {},
  onCatalogChange() {},
};

/** Runs one sync cycle at a time and keeps the status. `SyncScheduler` decides when. */
export class SyncEngine implements RemoteLibrary {
  host = DETACHED_HOST;
  status = INITIAL_SYNC_STATUS;

  private readonly mutex = new Mutex();
  private cycleController = new AbortController();
  private fileState = new FileState();
  private hasRetriedInvalidRecords = false;

  constructor(readonly dependencies: SyncDependencies) {}

  async isSyncEnabled(): Promise<boolean> {
    return this.host.getSettings().isEnabled;
  }

  async downloadFile(path: string): Promise<void> {
    const {catalog, transport} = await this.openSession();
    await downloadFile(catalog, transport, path);
  }

  /** Rejects with the error behind `status.problem`. A cancelled cycle resolves. */
  runCycle(isNextCycleDue = (): boolean => false): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.cycleController = new AbortController();
      const {signal} = this.cycleController;
      this.updateStatus({isRunning: true});
      try {
        const session = await this.prepareCycle(signal);
        const outcome = await runSyncCycle(session, isNextCycleDue);
        this.updateStatus({...outcome, problem: null});
      } catch (error) {
        if (!signal.aborted && !(error instanceof SyncDisabledError)) {
          this.updateStatus({problem: classifyProblem(error)});
          throw error;
        }
      } finally {
        await this.finishCycle();
      }
    });
  }

  cancelCycle(): void {
    this.cycleController.abort();
  }

  /** Cancels the running cycle, and runs `operation` before the next one. */
  runExclusive(operation: () => Promise<void>): Promise<void> {
    this.cancelCycle();
    return this.mutex.runExclusive(async () => {
      try {
        await operation();
        this.updateStatus({
          problem: null,
          awaitingWifiCount: 0,
          rejectedCount: 0,
        });
      } finally {
        await this.refreshStatus();
      }
    });
  }

  /** Makes the next cycle check every file again. */
  resetFileState(): void {
    this.fileState = new FileState();
  }

  async refreshStatus(): Promise<void> {
    this.updateStatus(await readStoredStatus(this.dependencies.catalog));
  }

  async openSession(signal?: AbortSignal): Promise<SyncSession> {
    const {catalog, networkStatus} = this.dependencies;
    const serverUrl = await this.getUsableServerUrl();
    return {
      catalog,
      transport: await openAuthorizedTransport(this.dependencies, {
        serverUrl,
        signal,
      }),
      fileState: this.fileState,
      canTransferPhotos: async () =>
        !this.host.getSettings().uploadsOnWifiOnly ||
        (await networkStatus.getConnectionType()) === 'wifi',
      // Progress shows that the server answers, so an earlier problem no longer applies.
      onProgress: progress => this.updateStatus({progress, problem: null}),
      onCatalogChange: () => this.host.onCatalogChange(),
    };
  }

  private async getUsableServerUrl(): Promise<string> {
    const {isEnabled, serverUrl} = this.host.getSettings();
    if (!isEnabled) {
      throw new SyncDisabledError();
    }
    if (
      (await this.dependencies.networkStatus.getConnectionType()) === 'none'
    ) {
      throw new OfflineError();
    }
    return serverUrl;
  }

  private async prepareCycle(signal: AbortSignal): Promise<SyncSession> {
    const serverUrl = await this.getUsableServerUrl();
    await ensureFirstRegistration(this.dependencies, {serverUrl, signal});
    await this.refreshStatus();
    const session = await this.openSession(signal);
    await finishKeyReplacement(this.dependencies, session.transport);
    if (!this.hasRetriedInvalidRecords) {
      await retryInvalidRecords(session);
      this.hasRetriedInvalidRecords = true;
    }
    return session;
  }

  private async finishCycle(): Promise<void> {
    try {
      await this.refreshStatus();
      const remotePaths = this.fileState.mayLackFiles
        ? await listRemotePaths(this.dependencies.catalog, 'originals')
        : [];
      this.updateStatus({remoteCount: remotePaths.length});
    } finally {
      this.updateStatus({isRunning: false, progress: null});
    }
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = {...this.status, ...changes};
    this.host.onStatusChange(this.status);
  }
}
