// Starts the development API and Expo: npm run dev [-- --lan]
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

const HEALTH_URL = 'http://127.0.0.1:5050/health';
const POLL_INTERVAL_MS = 250;

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
const children: ChildProcess[] = [];

/** When any child exits or fails to start, the others are stopped too. */
function startProcess(
  command: string,
  commandArguments: string[],
  stdin: 'ignore' | 'inherit',
): ChildProcess {
  const child = spawn(command, commandArguments, { stdio: [stdin, 'inherit', 'inherit'] });
  children.push(child);
  once(child, 'exit').then(
    ([exitCode]) => stopProcesses(exitCode ?? 0),
    () => {
      console.error(`Cannot start ${command}. The README lists the prerequisites.`);
      stopProcesses(1);
    },
  );
  return child;
}

function stopProcesses(exitCode: number): void {
  process.exitCode ??= exitCode;
  for (const child of children) child.kill('SIGTERM');
}

/** Returns false if the processes were stopped first. */
async function waitForApi(): Promise<boolean> {
  while (process.exitCode === undefined) {
    const response = await fetch(HEALTH_URL).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

async function startDevelopment(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopProcesses(0));

  const host = isLan ? '0.0.0.0' : '127.0.0.1';
  startProcess(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev', '--demo', '--host', host],
    'ignore',
  );
  if (!(await waitForApi())) return;

  console.log('Open the app at http://localhost:8081. Its sign-in screen has one-tap test logins.');
  if (!isLan) console.log('To open it on a phone, run: npm run dev -- --lan');
  // Expo keeps the terminal's input, for its QR code and keyboard shortcuts.
  startProcess(
    'expo',
    ['start', 'dev', isLan ? '--lan' : '--localhost', '--port', '8081'],
    'inherit',
  );
}

void startDevelopment();
