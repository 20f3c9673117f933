/** An expected failure of a catalog operation, which the user interface explains. */
export class CatalogError extends Error {}

export class NewerSchemaError extends CatalogError {
  readonly name = 'NewerSchemaError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${storedVersion} is newer than the supported version ${supportedVersion}`,
    );
  }
}

export class RecordNotFoundError extends CatalogError {
  readonly name = 'RecordNotFoundError';

  constructor(recordType: string, id: string) {
    super(`No ${recordType} has the ID ${id}`);
  }
}

export class StorageFullError extends CatalogError {
  readonly name = 'StorageFullError';

  constructor(freeBytes: number, cause: unknown) {
    super(`A write failed with ${freeBytes} bytes of free storage`, {cause});
  }
}

export class RawFileUnavailableError extends CatalogError {
  readonly name = 'RawFileUnavailableError';

  constructor(rawPath: string) {
    super(`Raw file ${rawPath} is not stored and was not downloaded`);
  }
}

export interface InventoryNumberClash {
  inventoryNumber: string;
  otherWorkTitle: string;
  nextInventoryNumber: string;
}

export class DuplicateInventoryNumberError extends CatalogError {
  readonly name = 'DuplicateInventoryNumberError';

  constructor(readonly clash: InventoryNumberClash) {
    super(`Another work has the inventory number ${clash.inventoryNumber}`);
  }
}

export class DuplicateCollectionNameError extends CatalogError {
  readonly name = 'DuplicateCollectionNameError';

  constructor(readonly collectionName: string) {
    super(`Another collection has the name ${collectionName}`);
  }
}

export class LastStageError extends CatalogError {
  readonly name = 'LastStageError';

  constructor(stageId: string) {
    super(`Stage ${stageId} cannot be deleted: it is its work's only stage`);
  }
}
