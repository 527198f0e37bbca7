/** `npm run dev`: starts the API and Expo on their dev entries, and stops both together. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { setTimeout as waitForMilliseconds } from 'node:timers/promises';

import './copy-public-directory';
import { seedPatterns } from './seed-patterns';

const WEB_PORT = Number(process.env.PORT ?? 8081);
const API_PORT = WEB_PORT + 1;
const API_URL = `http://127.0.0.1:${API_PORT}`;
const POLL_INTERVAL_MS = 250;

const children: ChildProcess[] = [];

function stopAll(exitCode: number): never {
  for (const child of children) child.kill();
  process.exit(exitCode);
}

function startProcess(command: string, args: string[], env: Record<string, string>, stdin: 'inherit' | 'ignore'): void {
  const child = spawn(command, args, { stdio: [stdin, 'inherit', 'inherit'], env: { ...env, ...process.env } });
  child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
  children.push(child);
}

function checkServerPackages(): void {
  if (spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import uvicorn']).status === 0) return;
  console.error('The server’s packages are missing. Install Poetry, then run: poetry -C server install');
  process.exit(1);
}

async function waitForApi(): Promise<void> {
  while (!(await fetch(`${API_URL}/health`).catch(() => null))?.ok) await waitForMilliseconds(POLL_INTERVAL_MS);
}

async function main(): Promise<void> {
  checkServerPackages();
  process.on('SIGINT', () => stopAll(0));
  process.on('SIGTERM', () => stopAll(0));
  startProcess(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev', '--host', '0.0.0.0', '--port', String(API_PORT)],
    { WEB_APP_URL: `http://localhost:${WEB_PORT}` },
    'ignore',
  );
  await waitForApi();
  await seedPatterns(API_URL);
  startProcess(
    'expo',
    ['start', 'dev', '--port', String(WEB_PORT)],
    { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    'inherit',
  );
}

void main();
