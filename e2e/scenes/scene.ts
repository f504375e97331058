import type { Page } from '@playwright/test';

import type * as translations from '../../apps/mobile/src/i18n/en';

export type Translations = typeof translations;

export type Step = (page: Page) => Promise<unknown>;

/** A screen, sheet or dialog over the sample community, and the way to it. No scene writes content. */
export interface Scene {
  name: string;
  /** A seeded member's token, or null for a visitor. The default is the collector. */
  login?: string | null;
  /** The deep link and query string of the preview. */
  path?: string;
  /** Request handlers from `routes.ts`, installed before the app starts. */
  routes?: Step[];
  steps: Step[];
  /** Runs before each screenshot, to show a toast again or to scroll after the layout has changed. */
  repeatedStep?: Step;
  /** The paths of the requests whose loading, uncached offline, error and empty states the scene has. */
  dataPath?: RegExp;
  /** Omits the longest-text state, because the scene adds no text from the server. */
  hasFixedText?: boolean;
  /** Loads the page once for each phone, because the preview's map does not follow a resize. */
  hasMap?: boolean;
  /** The scene logs errors to the console on purpose. */
  logsErrors?: boolean;
}
