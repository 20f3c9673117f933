import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import type {AppContext} from './AppContext';

export const CATALOG_TAGS = [
  'Work',
  'Collection',
  'PendingCapture',
  'Preset',
  'Document',
] as const;

/** Each file in this directory injects the endpoints of one resource. */
export const api = createApi({
  baseQuery: fakeBaseQuery<unknown>(),
  tagTypes: [...CATALOG_TAGS, 'Entitlement', 'Sync'],
  // The default waits for every running request, so a long export would delay each refresh.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Adapts a domain operation to an endpoint. A thrown error reaches the view as the same instance. */
export function createQueryFn<Result, Argument = void>(
  runOperation: (context: AppContext, argument: Argument) => Promise<Result>,
): (
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<{data: Result} | {error: unknown}> {
  return async (argument, {extra}) => {
    try {
      const result = await runOperation(extra as AppContext, argument);
      // RTK Query does not accept `undefined`, which an operation without a result returns.
      return {data: (result ?? null) as Result};
    } catch (error) {
      return {error};
    }
  };
}
