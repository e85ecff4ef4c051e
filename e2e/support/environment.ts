import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const DEFAULT_DATABASE_URL = 'postgresql://postgres:postgres@127.0.0.1:5432/porchlight_dev';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The port of the web export. Each worker's server takes one of the following ports. */
export const WEB_PORT = Number(process.env.E2E_PORT ?? 8400);
export const WEB_URL = `http://localhost:${WEB_PORT}`;

export function getApiPort(workerIndex: number): number {
  return WEB_PORT + 1 + workerIndex;
}

function readServerSettings(): { DATABASE_URL?: string } {
  const settingsPath = path.join(ROOT_DIRECTORY, 'backend/.env');
  return existsSync(settingsPath) ? parseEnv(readFileSync(settingsPath, 'utf8')) : {};
}

/** Returns the address of a temporary database on the PostgreSQL server of DATABASE_URL. */
export function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || readServerSettings().DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = `/porchlight_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}
