import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export interface ServerProcess {
  url: string;
  process: ChildProcess;
  getLog(): string;
  /** Resolves to the exit code, which is null after `SIGKILL`. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs `server/main.ts` in its own process on loopback. Rejects with its error output if it exits. */
export function spawnServer(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', 'main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, HOST: '127.0.0.1', LOG_LEVEL: 'info', ...environment},
  });
  const closePromise = once(child, 'close');
  let log = '';
  let errorOutput = '';
  child.stdout.on('data', chunk => (log += chunk));
  child.stderr.on('data', chunk => (errorOutput += chunk));

  async function stopProcess(
    signal: NodeJS.Signals = 'SIGTERM',
  ): Promise<number | null> {
    child.kill(signal);
    const [exitCode] = await closePromise;
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    closePromise.then(() => reject(new Error(errorOutput)), reject);
    child.stdout.on('data', function findUrl() {
      const url = log.match(/listening at (http:[^"]+)"/)?.[1];
      if (url) {
        child.stdout.off('data', findUrl);
        resolve({url, process: child, getLog: () => log, stop: stopProcess});
      }
    });
  });
}
