import type {FastifyInstance} from 'fastify';
import {
  MAX_PULL_RECORD_COUNT,
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORD_COUNT,
} from '../../sync/protocol/limits';
import {ProtocolError} from '../../sync/protocol/ProtocolError';
import type {PushedRecord} from '../../sync/protocol/types';
import type {RecordStore} from '../SyncStore';
import {pullSchema, pushSchema} from './schemas';

export function addRecordRoutes(
  scope: FastifyInstance,
  records: RecordStore,
): void {
  scope.post<{Body: {records: PushedRecord[]}}>(
    '/sync/push',
    {schema: pushSchema, bodyLimit: MAX_PUSH_BYTES},
    async ({body, caller}) => {
      if (body.records.length > MAX_PUSH_RECORD_COUNT) {
        throw new ProtocolError(
          'too_large',
          `Expected at most ${MAX_PUSH_RECORD_COUNT} records, received ${body.records.length}`,
        );
      }
      return records.pushRecords(caller, body.records);
    },
  );

  scope.get<{Querystring: {since: number; limit: number}}>(
    '/sync/pull',
    {schema: pullSchema},
    async ({caller, query}) =>
      records.pullRecords(
        caller.libraryId,
        query.since,
        Math.min(query.limit, MAX_PULL_RECORD_COUNT),
      ),
  );
}
