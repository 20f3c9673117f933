import {createCatalog} from '../catalog/Catalog';
import {openDatabase} from '../catalog/database/openDatabase';
import {createImageProcessor} from '../imaging/createImageProcessor';
import type {Services} from '../services/Services';
import {SyncEngine} from '../sync/SyncEngine';
import {SyncScheduler} from '../sync/SyncScheduler';
import {HttpTransport} from '../sync/transport/HttpTransport';
import type {AppContext} from './AppContext';

export async function createAppContext(
  services: Services,
): Promise<AppContext> {
  const {clock, createId, files, workerRuntime} = services;
  const catalog = createCatalog({
    clock,
    createId,
    database: await openDatabase(await services.openSqlConnection()),
    files,
    imageProcessor: createImageProcessor({files, workerRuntime}),
  });
  const syncEngine = new SyncEngine({
    catalog,
    deviceName: services.deviceName,
    networkStatus: services.networkStatus,
    secureStorage: services.secureStorage,
    openTransport: options => new HttpTransport(services.fileTransfer, options),
  });
  catalog.remoteLibrary = syncEngine;
  return {
    services,
    catalog,
    syncEngine,
    syncScheduler: new SyncScheduler(syncEngine),
  };
}
