import rateLimit from '@fastify/rate-limit';
import createFastify, {type FastifyError, type FastifyInstance} from 'fastify';
import {ProtocolError} from '../../sync/protocol/ProtocolError';
import type {HttpConfig} from '../config';
import type {SyncStore} from '../SyncStore';
import {requireAuthentication} from './authentication';
import {addFileRoutes} from './fileRoutes';
import {addLibraryRoutes, addRegistrationRoute} from './libraryRoutes';
import {addRecordRoutes} from './recordRoutes';

const DEFAULT_BODY_LIMIT_BYTES = 4096;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;

export function createApp(
  store: SyncStore,
  config: HttpConfig,
): FastifyInstance {
  const app = createFastify({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    exposeHeadRoutes: false,
    // Fastify logs no headers or bodies. PostgreSQL quotes row values in these two fields.
    logger: {level: config.logLevel, redact: ['err.detail', 'err.where']},
    trustProxy: config.trustedProxies,
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const {code, message, statusCode} = toProtocolError(error);
    if (code === 'internal_error') {
      request.log.error(error);
    }
    return reply.code(statusCode).send({code, message});
  });
  app.setNotFoundHandler(request => {
    throw new ProtocolError(
      'not_found',
      `No route matches ${request.method} ${request.url}`,
    );
  });
  // Without this header, iOS may answer a repeated pull from its URL cache.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  // A keep-alive connection that was busy when shutdown began would otherwise delay it.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) {
      app.server.closeIdleConnections();
    }
  });

  app.get('/health', {logLevel: 'warn'}, async request => {
    await store.checkHealth().catch((error: unknown) => {
      request.log.error(error);
      throw new ProtocolError('unavailable', 'The database does not answer');
    });
    return {status: 'ok'};
  });
  app.register(async scope => {
    await scope.register(rateLimit, {
      max: config.registrationsPerHour,
      timeWindow: '1 hour',
      errorResponseBuilder: (_request, {max}) =>
        new ProtocolError(
          'rate_limited',
          `An address may register ${max} times per hour`,
        ),
    });
    addRegistrationRoute(scope, store.libraries);
  });
  app.register(async scope => {
    requireAuthentication(scope, store);
    addLibraryRoutes(scope, store.libraries);
    addRecordRoutes(scope, store.records);
    scope.register(async fileScope => addFileRoutes(fileScope, store));
  });
  return app;
}

function toProtocolError(error: FastifyError): ProtocolError {
  if (error instanceof ProtocolError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ProtocolError('too_large', error.message);
  }
  return error.statusCode && error.statusCode < 500
    ? new ProtocolError('invalid_request', error.message)
    : new ProtocolError(
        'internal_error',
        'The server could not complete the request',
      );
}
