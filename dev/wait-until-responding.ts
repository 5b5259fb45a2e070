import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export function isResponding(url: string): Promise<boolean> {
  return axios.get(url, { adapter: 'http', proxy: false }).then(
    () => true,
    () => false,
  );
}

/** Resolves once `url`, which `child` is about to serve, answers. */
export async function waitUntilResponding(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (child.exitCode !== null)
      throw new Error(`The process for ${url} exited with code ${child.exitCode}`);
    if (Date.now() > deadline) throw new Error(`${url} did not answer in ${START_TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
