import type { AxiosInstance } from 'axios';
import type { Page } from 'playwright-core';

export type ScenarioContext = {
  page: Page;
  /** Makes requests without a session, as to the `/dev` routes. */
  http: AxiosInstance;
  /** Returns a client that is signed in as `email`, to prepare data. */
  createHttpClient(email: string): Promise<AxiosInstance>;
  /** Creates an owner with an empty studio of their own, and returns their address and client. */
  createOwner(plan?: 'free' | 'pro' | 'studio'): Promise<{ email: string; http: AxiosInstance }>;
  /** Loads the app, signed out. `path` is a deep link such as '/members'. */
  open(path?: string): Promise<void>;
  /** Loads the app at `path` and signs in as `email`. */
  signIn(email: string, path?: string): Promise<void>;
  /** Presses the visible control with this accessible name. */
  press(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  /** Scrolls what is under the centre of the screen. */
  scroll(distance: number): Promise<void>;
  /** Leaves requests to an API path unanswered. `path` is a glob such as '/tours*'. */
  stallRequests(path: string): Promise<void>;
  failRequests(path: string, status?: number, detail?: string): Promise<void>;
  goOffline(): Promise<void>;
  /** Waits for requests, skeletons and animations to end, then saves a screenshot per width. */
  capture(name: string): Promise<void>;
};

/** A file in `scenarios/` exports `scenarios`. Each starts with empty storage. */
export type Scenarios = Record<string, (context: ScenarioContext) => Promise<void>>;
