import {array, boolean, number, object, string} from 'yup';

const textSchema = string().required();
const revisionSchema = number().required().integer().min(0);

/** `type` and `data` are checked when the record is applied, so that one record cannot fail a page. */
const pulledRecordSchema = object({
  type: textSchema,
  id: textSchema,
  updatedAt: textSchema.datetime(),
  revision: revisionSchema,
  purged: boolean().required(),
  fileHashes: array().required(),
});

export const registerResponseSchema = object({
  token: textSchema,
  deviceId: textSchema,
  recoveryKey: string(),
});

export const pushResponseSchema = object({
  commitId: textSchema,
  results: array(
    object({
      status: textSchema.oneOf(['applied', 'superseded', 'rejected']),
      revision: revisionSchema,
      current: pulledRecordSchema,
      conflict: pulledRecordSchema,
    }),
  ).required(),
});

export const pullResponseSchema = object({
  records: array(pulledRecordSchema).required(),
  nextCursor: revisionSchema,
  hasMore: boolean().required(),
  commitId: textSchema,
});

export const devicesResponseSchema = object({
  devices: array(
    object({
      id: textSchema,
      name: textSchema,
      lastSeenAt: textSchema.datetime(),
    }),
  ).required(),
});

export const recoveryKeyResponseSchema = object({recoveryKey: textSchema});
