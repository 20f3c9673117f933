import {array, mixed, number, object, string} from 'yup';
import {parseRecordData} from '../../catalog/records/recordSchemas';
import {
  RECORD_DEFINITIONS,
  type RecordData,
  type RecordType,
} from '../../catalog/records/recordTypes';
import {InvalidArchiveError} from './errors';

export const MANIFEST_NAME = 'library.json';

const FORMAT = 'recto-library';
const FORMAT_VERSION = 1;

export interface ArchivedRecord<Type extends RecordType = RecordType> {
  type: Type;
  updatedAt: string;
  data: RecordData[Type];
}

export interface ArchivedFile {
  /** The path that records use. */
  path: string;
  /** The readable name in the ZIP. */
  entryName: string;
  sha256: string;
}

export interface Manifest {
  exportedAt: string;
  records: ArchivedRecord[];
  files: ArchivedFile[];
}

const headerSchema = object({
  format: string().required().oneOf([FORMAT]),
  formatVersion: number().required(),
}).required();

const manifestSchema = object({
  exportedAt: string().required().datetime(),
  records: array(
    object({
      type: string<RecordType>()
        .required()
        .oneOf(Object.keys(RECORD_DEFINITIONS) as RecordType[]),
      updatedAt: string().required().datetime({precision: 3}),
      data: mixed().required(),
    }),
  ).required(),
  files: array(
    object({
      path: string().required(),
      entryName: string().required(),
      sha256: string().required(),
    }),
  ).required(),
});

export function encodeManifest(manifest: Manifest): Uint8Array {
  return new TextEncoder().encode(
    JSON.stringify(
      {format: FORMAT, formatVersion: FORMAT_VERSION, ...manifest},
      null,
      1,
    ),
  );
}

/** Throws `InvalidArchiveError`. */
export function decodeManifest(bytes: Uint8Array): Manifest {
  try {
    const content: unknown = JSON.parse(new TextDecoder().decode(bytes));
    if (!headerSchema.isValidSync(content, {strict: true})) {
      throw new InvalidArchiveError(
        'foreign',
        `${MANIFEST_NAME} does not have the format "${FORMAT}"`,
      );
    }
    if (content.formatVersion > FORMAT_VERSION) {
      throw new InvalidArchiveError(
        'newerVersion',
        `formatVersion ${content.formatVersion} is newer than ${FORMAT_VERSION}`,
      );
    }
    const {exportedAt, records, files} = manifestSchema.validateSync(content, {
      strict: true,
    });
    return {
      exportedAt,
      files,
      records: records.map(({type, updatedAt, data}) => ({
        type,
        updatedAt,
        data: parseRecordData(type, data),
      })),
    };
  } catch (error) {
    throw error instanceof InvalidArchiveError
      ? error
      : new InvalidArchiveError(
          'damaged',
          `${MANIFEST_NAME} is invalid`,
          error,
        );
  }
}
