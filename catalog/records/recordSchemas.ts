import {boolean, number, object, string, tuple, type Schema} from 'yup';
import {MAX_OUTPUT_LONG_EDGE_PX} from '../../imaging/limits';
import {ADJUSTMENT_RANGES, type RotationDegrees} from '../../imaging/types';
import {
  CERTIFICATE_PATH_PATTERN,
  CORRECTED_PATH_PATTERN,
  RAW_PATH_PATTERN,
  THUMBNAIL_PATH_PATTERN,
} from '../files/paths';
import {nameSchema, stageLabelSchema} from '../nameSchemas';
import {ADDITIONAL_PHOTO_KINDS} from '../types';
import {parseFields} from '../validation';
import {createWorkFieldsSchema} from '../works/workFieldsSchema';
import {
  getWorkCollectionId,
  type RecordData,
  type RecordType,
} from './recordTypes';

/** A record from another device must not be refused because this device's clock is behind. */
const LATEST_CURRENT_YEAR = 9998;

const idSchema = string()
  .defined()
  .matches(/^[\w:.-]{1,200}$/);
const timeSchema = string()
  .defined()
  .test({
    skipAbsent: true,
    test: time => new Date(time).toJSON() === time,
  });

function createRangeSchema({
  min,
  max,
}: {
  min: number;
  max: number;
}): Schema<number> {
  return number().defined().min(min).max(max);
}

const pixelLengthSchema = number().defined().integer().min(1);
const cornerSchema = object({
  x: createRangeSchema({min: 0, max: 1}),
  y: createRangeSchema({min: 0, max: 1}),
});

const workFieldsSchema = createWorkFieldsSchema(LATEST_CURRENT_YEAR);

const workSchema = workFieldsSchema.shape({
  id: idSchema,
  currentVersionId: idSchema.nullable(),
  hasChosenStage: boolean().defined(),
  createdAt: timeSchema,
  deleted: boolean().defined(),
  deletedAt: timeSchema.nullable(),
});

const RECORD_SCHEMAS: {[Type in RecordType]: Schema<RecordData[Type]>} = {
  work: workSchema.test(work => work.deleted === (work.deletedAt !== null)),
  stage: stageLabelSchema.shape({
    id: idSchema,
    workId: idSchema,
    kind: string()
      .defined()
      .oneOf(['stage', ...ADDITIONAL_PHOTO_KINDS] as const),
    capturedAt: timeSchema,
    order: number().defined().integer().min(0),
  }),
  imageVersion: object({
    id: idSchema,
    workId: idSchema,
    stageId: idSchema.nullable(),
    createdAt: timeSchema,
    rawPath: string().defined().matches(RAW_PATH_PATTERN),
    correctedPath: string().defined().matches(CORRECTED_PATH_PATTERN),
    thumbPath: string().defined().matches(THUMBNAIL_PATH_PATTERN),
    widthPx: pixelLengthSchema.max(MAX_OUTPUT_LONG_EDGE_PX),
    heightPx: pixelLengthSchema.max(MAX_OUTPUT_LONG_EDGE_PX),
    corners: tuple([
      cornerSchema,
      cornerSchema,
      cornerSchema,
      cornerSchema,
    ]).defined(),
    rotationDegrees: number<RotationDegrees>()
      .defined()
      .oneOf([0, 90, 180, 270] as const),
    exposure: createRangeSchema(ADJUSTMENT_RANGES.exposure),
    contrast: createRangeSchema(ADJUSTMENT_RANGES.contrast),
    saturation: createRangeSchema(ADJUSTMENT_RANGES.saturation),
    whiteTemp: createRangeSchema(ADJUSTMENT_RANGES.whiteTemp),
    whiteTint: createRangeSchema(ADJUSTMENT_RANGES.whiteTint),
    photo: object({
      width: pixelLengthSchema,
      height: pixelLengthSchema,
      format: string()
        .defined()
        .oneOf(['jpeg', 'png', 'webp'] as const),
      focalLength35mm: number().defined().positive().nullable(),
      takenAt: string().defined().nullable(),
    }),
    conflictingWork: workSchema.nullable(),
  }),
  collection: nameSchema.shape({id: idSchema, createdAt: timeSchema}),
  workCollection: object({
    id: idSchema,
    workId: idSchema,
    collectionId: idSchema,
  }).test(
    link => link.id === getWorkCollectionId(link.workId, link.collectionId),
  ),
  preset: nameSchema.shape({
    id: idSchema,
    fields: workFieldsSchema.omit(['inventoryNumber']).partial(),
  }),
  certificate: object({
    id: idSchema,
    workId: idSchema,
    serial: string()
      .defined()
      .matches(/^COA-\d{4}-[\w-]{1,8}$/),
    issuedAt: timeSchema,
    pdfPath: string().defined().matches(CERTIFICATE_PATH_PATTERN),
    facts: workSchema.pick([
      'artist',
      'title',
      'year',
      'medium',
      'height',
      'width',
      'depth',
      'unit',
      'edition',
      'inscriptions',
      'inventoryNumber',
      'currentVersionId',
    ]),
  }),
};

/** Validates data from a server or an archive, file paths included. Throws `InvalidFieldsError`. */
export function parseRecordData<Type extends RecordType>(
  type: Type,
  data: unknown,
): RecordData[Type] {
  return parseFields<RecordData[Type]>(RECORD_SCHEMAS[type], data);
}
