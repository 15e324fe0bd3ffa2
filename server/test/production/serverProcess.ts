import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, onTestFinished } from 'vitest';

const PUBLIC_URL = 'http://localhost';

/** Runs a file of the production build. It is killed when the test finishes. */
export function runBuiltFile(path: string, args: string[], environment: Record<string, string>) {
  const child = spawn(process.execPath, [`dist/${path}`, ...args], { env: environment });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function kill(signal: NodeJS.Signals) {
    child.kill(signal);
    return exit;
  }
  onTestFinished(async () => void (await kill('SIGKILL')));
  return { exit, kill, getOutput: () => output };
}

export async function startServerProcess(databaseUrl: string) {
  const { exit, kill, getOutput } = runBuiltFile('main.js', [], {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL,
    AUTH_SECRET: 'a-test-secret-of-at-least-32-characters',
    HOST: '127.0.0.1',
    PORT: '0',
  });
  const findLoggedPort = () => /"port":(\d+)/.exec(getOutput())?.[1];
  const failOnExit = exit.then(({ output }) => {
    throw new Error(`The server exited during start-up:\n${output}`);
  });
  await Promise.race([failOnExit, expect.poll(findLoggedPort).toBeDefined()]);
  const url = `http://127.0.0.1:${findLoggedPort()}`;

  function send(method: string, path: string, body?: unknown, headers = {}) {
    return fetch(`${url}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', Origin: PUBLIC_URL, ...headers },
      body: JSON.stringify(body),
    });
  }
  const getStatus = async (path: string) =>
    (await send('GET', path).catch(() => undefined))?.status;
  const getJson = async (path: string, headers = {}) =>
    JSON.parse(await (await send('GET', path, undefined, headers)).text());

  await expect.poll(() => getStatus('/health')).toBe(200);
  return { send, getStatus, getJson, kill };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
