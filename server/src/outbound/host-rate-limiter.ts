/** Resolves when a request to `hostname` may start. Hostnames do not wait for each other. */
export type WaitForHost = (hostname: string) => Promise<void>;

export function createHostRateLimiter(requestsPerSecond: number): WaitForHost {
  const intervalMs = 1000 / requestsPerSecond;
  // In order of last use, so that the entries to expire are at the front.
  const nextStartTimes = new Map<string, number>();

  function deleteExpiredEntries(now: number): void {
    for (const [hostname, nextStartTime] of nextStartTimes) {
      if (nextStartTime > now) return;
      nextStartTimes.delete(hostname);
    }
  }

  return async (hostname) => {
    const now = performance.now();
    const startTime = Math.max(now, nextStartTimes.get(hostname) ?? now);
    nextStartTimes.delete(hostname);
    deleteExpiredEntries(now);
    nextStartTimes.set(hostname, startTime + intervalMs);
    if (startTime > now) await new Promise((resolve) => setTimeout(resolve, startTime - now));
  };
}
