import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PartialStoredData } from '../stand-ins/createStoredValues';

/** One state of one screen or dialog. Phone tests, audits and screenshots all run every scenario. */
export type Scenario = {
  name: string;
  path: string;
  data?: PartialStoredData;
  /** Defaults to Friday 2027-01-08 at 10:00 UTC. */
  time?: string;
  /** Browser steps from `path` to the state. They run in every language, so locate through `t`. */
  prepare?: (page: Page, t: TFunction) => Promise<void>;
};

/** The `scenarios` export of every `*.scenarios.ts` file in this directory. */
export function listScenarios(): Scenario[] {
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.scenarios.ts'))
    .flatMap((fileName) => require(path.join(__dirname, fileName)).scenarios);
}
