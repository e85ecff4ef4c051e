import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createDatabaseUrl, getApiPort, ROOT_DIRECTORY, WEB_URL } from './environment';

const START_TIMEOUT_MS = 120_000;

export interface Server {
  url: string;
  stop(): Promise<void>;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts a dev server on a database of its own, which it drops when it stops. */
export async function startServer(workerIndex: number, settings: Record<string, string>): Promise<Server> {
  const port = getApiPort(workerIndex);
  const url = `http://localhost:${port}`;
  if (await isHealthy(url)) throw new Error(`port=${port} is in use: set E2E_PORT to the start of a free range`);

  const serverProcess = spawn(
    'poetry',
    ['-C', 'backend', 'run', 'python', '-m', 'dev', '--no-seed', '--drop-database'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        ...settings,
        // Servers that share Redis would receive each other's events.
        REDIS_URL: '',
        HOST: '127.0.0.1',
        APP_REDIRECT_URIS: JSON.stringify([WEB_URL]),
        PORT: String(port),
        DATABASE_URL: createDatabaseUrl(),
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    serverProcess.kill('SIGINT');
    await exit;
  }

  const hasStartedOrExited = async () => serverProcess.exitCode !== null || (await isHealthy(url));
  try {
    await expect.poll(hasStartedOrExited, { timeout: START_TIMEOUT_MS, intervals: [250] }).toBe(true);
  } catch (error) {
    // A server that kept running would hold the port of the replacement worker.
    await stop();
    throw error;
  }
  if (serverProcess.exitCode !== null) throw new Error(`the dev server exited with code=${serverProcess.exitCode}`);
  return { url, stop };
}
