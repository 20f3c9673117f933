import {
  MAX_DEVICE_NAME_LENGTH,
  MAX_PULL_RECORD_COUNT,
} from '../../sync/protocol/limits';
import {RECORD_TYPES} from '../../sync/protocol/types';

const MAX_FILE_COUNT_PER_RECORD = 16;

const sha256 = {type: 'string', pattern: '^[0-9a-f]{64}$'};
const revision = {
  type: 'integer',
  minimum: 0,
  maximum: Number.MAX_SAFE_INTEGER,
};
const id = {type: 'string', pattern: '^[\\x21-\\x7e]{1,200}$'};

const pushedRecord = {
  type: 'object',
  required: [
    'type',
    'id',
    'updatedAt',
    'baseRevision',
    'purged',
    'fileHashes',
    'data',
  ],
  properties: {
    type: {enum: RECORD_TYPES},
    id,
    updatedAt: {
      type: 'string',
      format: 'date-time',
      pattern: '^\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:[0-5]\\d\\.\\d{3}Z$',
    },
    baseRevision: revision,
    purged: {type: 'boolean'},
    fileHashes: {
      type: 'array',
      items: sha256,
      maxItems: MAX_FILE_COUNT_PER_RECORD,
    },
    data: {},
  },
};

export const registerSchema = {
  body: {
    type: 'object',
    required: ['deviceName'],
    properties: {
      deviceName: {
        type: 'string',
        maxLength: MAX_DEVICE_NAME_LENGTH,
        pattern: '^\\P{Cc}+$',
      },
      recoveryKey: {type: 'string'},
    },
  },
};

export const pushSchema = {
  body: {
    type: 'object',
    required: ['records'],
    properties: {records: {type: 'array', items: pushedRecord}},
  },
};

export const pullSchema = {
  querystring: {
    type: 'object',
    properties: {
      since: {...revision, default: 0},
      limit: {type: 'integer', minimum: 1, default: MAX_PULL_RECORD_COUNT},
    },
  },
};

export const fileSchema = {params: {type: 'object', properties: {sha256}}};

export const deviceSchema = {params: {type: 'object', properties: {id}}};
