import type {Columns, SqlRow} from '../database/columns';
import {
  getSortKey,
  getUniquenessKey,
  normalizeSearchText,
} from '../normalizeText';
import type {
  Certificate,
  Collection,
  ImageVersion,
  MetadataPreset,
  Stage,
  WorkCollection,
  WorkData,
} from '../types';

/** The content of each type of synchronized record. */
export interface RecordData {
  work: WorkData;
  stage: Stage;
  imageVersion: ImageVersion;
  collection: Collection;
  workCollection: WorkCollection;
  preset: MetadataPreset;
  certificate: Certificate;
}

export type RecordType = keyof RecordData;

interface RecordDefinition<Data> {
  table: string;
  columns: Columns<Data>;
  /** Returns the columns that exist only for searching and sorting. */
  deriveColumns?(data: Data): SqlRow;
  getFilePaths?(data: Data): string[];
}

function deriveWorkColumns(work: WorkData): SqlRow {
  const {title, artist, medium, tags, inventoryNumber, notes} = work;
  return {
    inventoryKey: inventoryNumber && getUniquenessKey(inventoryNumber),
    sortTitle: getSortKey(title),
    sortYear: work.year ?? 0,
    searchText: normalizeSearchText(
      [title, artist, medium, ...tags, inventoryNumber, notes].join(' '),
    ),
  };
}

export const RECORD_DEFINITIONS: {
  [Type in RecordType]: RecordDefinition<RecordData[Type]>;
} = {
  work: {
    table: 'works',
    columns: {
      id: 'scalar',
      title: 'scalar',
      artist: 'scalar',
      medium: 'scalar',
      year: 'scalar',
      height: 'scalar',
      width: 'scalar',
      depth: 'scalar',
      unit: 'scalar',
      notes: 'scalar',
      tags: 'json',
      status: 'scalar',
      inventoryNumber: 'scalar',
      price: 'scalar',
      currency: 'scalar',
      location: 'scalar',
      edition: 'scalar',
      inscriptions: 'scalar',
      currentVersionId: 'scalar',
      hasChosenStage: 'boolean',
      createdAt: 'scalar',
      deleted: 'boolean',
      deletedAt: 'scalar',
    },
    deriveColumns: deriveWorkColumns,
  },
  stage: {
    table: 'stages',
    columns: {
      id: 'scalar',
      workId: 'scalar',
      kind: 'scalar',
      label: 'scalar',
      capturedAt: 'scalar',
      order: 'scalar',
    },
  },
  imageVersion: {
    table: 'image_versions',
    columns: {
      id: 'scalar',
      workId: 'scalar',
      stageId: 'scalar',
      createdAt: 'scalar',
      rawPath: 'scalar',
      correctedPath: 'scalar',
      thumbPath: 'scalar',
      widthPx: 'scalar',
      heightPx: 'scalar',
      corners: 'json',
      rotationDegrees: 'scalar',
      exposure: 'scalar',
      contrast: 'scalar',
      saturation: 'scalar',
      whiteTemp: 'scalar',
      whiteTint: 'scalar',
      photo: 'json',
      conflictingWork: 'json',
    },
    getFilePaths: version => [
      version.rawPath,
      version.thumbPath,
      version.correctedPath,
    ],
  },
  collection: {
    table: 'collections',
    columns: {id: 'scalar', name: 'scalar', createdAt: 'scalar'},
  },
  workCollection: {
    table: 'work_collections',
    columns: {id: 'scalar', workId: 'scalar', collectionId: 'scalar'},
  },
  preset: {
    table: 'presets',
    columns: {id: 'scalar', name: 'scalar', fields: 'json'},
  },
  certificate: {
    table: 'certificates',
    columns: {
      id: 'scalar',
      workId: 'scalar',
      serial: 'scalar',
      issuedAt: 'scalar',
      pdfPath: 'scalar',
      facts: 'json',
    },
    getFilePaths: certificate => [certificate.pdfPath],
  },
};

export function getFilePaths<Type extends RecordType>(
  type: Type,
  data: RecordData[Type],
): string[] {
  return RECORD_DEFINITIONS[type].getFilePaths?.(data) ?? [];
}

export function getWorkCollectionId(
  workId: string,
  collectionId: string,
): string {
  return `${workId}:${collectionId}`;
}
