import {createCatalog} from '../catalog/Catalog';
import {openDatabase} from '../catalog/database/openDatabase';
import {createImageProcessor} from '../imaging/createImageProcessor';
import type {Services} from '../services/Services';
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
  return {services, catalog};
}
