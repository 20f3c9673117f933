import type {IncomingMessage, ServerResponse} from 'node:http';
import {readConfig, StartupError} from '../server/config';
import {startServer} from '../server/startServer';
import {injectFault} from '../test/sync/injectFault';
import {startMemoryServer} from '../test/sync/startMemoryServer';
import {
  FAULT_COOKIE,
  PREVIEW_FAULTS,
  SYNC_PROXY_PATH,
} from './syncProxySettings';

async function startSyncServer(): Promise<string> {
  if (process.env.DATABASE_URL) {
    const {url} = await startServer(
      readConfig({LOG_LEVEL: 'warn', ...process.env}),
    );
    console.log(`Sync: the server runs at ${url} on PostgreSQL.`);
    return url;
  }
  const {url} = await startMemoryServer();
  console.log(
    `Sync: DATABASE_URL is not set, so the in-memory stand-in runs at ${url}. It forgets everything when it stops.`,
  );
  return url;
}

function injectSelectedFault(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const cookies = request.headers.cookie?.split('; ') ?? [];
  const faultName = Object.keys(PREVIEW_FAULTS).find(name =>
    cookies.includes(`${FAULT_COOKIE}=${name}`),
  );
  injectFault(PREVIEW_FAULTS[faultName ?? 'none'], request, response, next);
}

async function startDevServers(): Promise<void> {
  const target = await startSyncServer();
  const {createServer} = await import('vite');
  const previewServer = await createServer({
    plugins: [
      {
        name: 'sync-faults',
        configureServer({middlewares}) {
          middlewares.use(SYNC_PROXY_PATH, injectSelectedFault);
        },
      },
    ],
    server: {
      proxy: {
        [SYNC_PROXY_PATH]: {
          target,
          rewrite: path => path.slice(SYNC_PROXY_PATH.length),
        },
      },
    },
  });
  await previewServer.listen();
  previewServer.printUrls();
}

startDevServers().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
