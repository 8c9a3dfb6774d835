import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');

function buildDatabaseUrl(port: number): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///centroid_dev');
  url.pathname = `/centroid_e2e_${port}`;
  return url.href;
}

/** Starts the server's dev entry on a database and a photo directory of its own. */
export async function startDevServer(port: number, logPath: string) {
  const url = `http://127.0.0.1:${port}`;
  const photoDirectory = mkdtempSync(path.join(tmpdir(), 'centroid-photos-'));
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: buildDatabaseUrl(port),
      PORT: String(port),
      PHOTO_DIRECTORY: photoDirectory,
    },
  };
  const runCommand = (command: string) =>
    execFileSync(PYTHON, ['-m', 'dev', command], { ...options, stdio: 'pipe' });

  runCommand('prepare');
  const log = openSync(logPath, 'a');
  const serverProcess = spawn(PYTHON, ['-m', 'dev', 'serve'], {
    ...options,
    stdio: ['ignore', log, log],
  });
  const exit = once(serverProcess, 'exit');
  process.once('exit', () => serverProcess.kill());

  await expect(async () => {
    const response = await fetch(`${url}/health`);
    expect(response.status).toBe(200);
  }, `The server must start; see ${logPath}`).toPass({ intervals: [250], timeout: 60_000 });

  async function stop() {
    serverProcess.kill();
    await exit;
    runCommand('drop-database');
    rmSync(photoDirectory, { recursive: true });
  }

  return { url, stop };
}
