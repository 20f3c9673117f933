import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createApp} from '../../server/http/createApp';
import type {RunningServer} from '../../server/startServer';
import {type Fault, injectFault} from './injectFault';
import {MemorySyncStore} from './MemorySyncStore';

export interface MemoryServer extends RunningServer {
  store: MemorySyncStore;
  /** Applies to every request until it is replaced. */
  fault: Fault;
  /** The method and path of every request received. */
  requests: string[];
}

/** Starts the in-memory stand-in on a free loopback port. */
export async function startMemoryServer({
  libraryQuotaBytes = Infinity,
  registrationsPerHour = 10_000,
} = {}): Promise<MemoryServer> {
  const store = new MemorySyncStore(libraryQuotaBytes);
  const requests: string[] = [];
  const app = createApp(store, {
    logLevel: 'silent',
    registrationsPerHour,
    trustedProxies: undefined,
  });
  await app.ready();

  const server = createServer((request, response) => {
    requests.push(`${request.method} ${request.url}`);
    injectFault(memoryServer.fault, request, response, () =>
      app.routing(request, response),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;

  async function stopServer(): Promise<void> {
    server.close().closeAllConnections();
    await app.close();
  }
  const memoryServer: MemoryServer = {
    url: `http://127.0.0.1:${port}`,
    store,
    fault: {kind: 'none'},
    requests,
    stop: stopServer,
  };
  return memoryServer;
}
