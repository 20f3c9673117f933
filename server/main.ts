import {StartupError, readConfig} from './config';
import {startServer} from './startServer';

async function runServer(): Promise<void> {
  const server = await startServer(readConfig(process.env));
  process.once('SIGINT', server.stop);
  process.once('SIGTERM', server.stop);
}

runServer().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
