import { defineExtensionMessaging } from '@webext-core/messaging';
import type { ImportLink } from './api';
import type { HostFilter, PageLink } from './links';

export interface UnknownHost {
  hostname: string;
  linkCount: number;
  exampleUrl: string;
}

export interface PageStatus {
  isScrolling: boolean;
  unknownHosts: UnknownHost[];
}

interface Protocol {
  // Handled by the background worker.
  /** Resolves to false when the browser does not allow a script in the tab. */
  collectTab(request: { tabId: number; platformDomains: string[] }): boolean;
  addLinks(links: PageLink[]): void;
  setPickedHostnames(hostnames: string[]): void;
  importTours(links: ImportLink[]): void;
  clearCollection(): void;

  // Handled by the collector in a tab.
  /** Resolves to the links that are on the page now. Later ones arrive through `addLinks`. */
  startCollector(filter: HostFilter): PageLink[];
  stopCollector(): void;
  setScrolling(isScrolling: boolean): void;
  getPageStatus(): PageStatus;
}

export const { sendMessage, onMessage } = defineExtensionMessaging<Protocol>();
