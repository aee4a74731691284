import type { Page } from '@playwright/test';

import type { Profile } from '@/domain/records/profile';

import type { Scenario } from '../../scenarios/scenario';
import { createStoredValues, type PartialStoredData } from '../../stand-ins/createStoredValues';
import { loadTranslator } from '../../stand-ins/localeFiles';

/** A Friday. */
const DEFAULT_TIME = '2027-01-08T10:00:00Z';

type LaunchOptions = {
  path?: string;
  /** Null is a fresh install. The default is an onboarded user without records. */
  data?: PartialStoredData | null;
  time?: string;
};

/** Opens the app on a fake clock that starts at `time` and keeps running. */
export async function launchApp(
  page: Page,
  { path = '/', data = {}, time = DEFAULT_TIME }: LaunchOptions = {},
) {
  await page.clock.install({ time });
  await page.addInitScript(
    (storedValues) => {
      // The script runs again on reload, where it must keep what the app has stored.
      if (sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'true');
      for (const [key, value] of Object.entries(storedValues)) localStorage.setItem(key, value);
    },
    data ? createStoredValues(data) : {},
  );
  await relaunchApp(page, path);
}

/** Restarts the app at `path`, keeping its storage and clock. */
export async function relaunchApp(page: Page, path = '/') {
  await page.goto(path);
  await page.locator('h1').first().waitFor({ state: 'attached' });
}

export async function setAppVisibility(page: Page, visibilityState: 'visible' | 'hidden') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export async function openScenario(page: Page, scenario: Scenario, profile: Partial<Profile>) {
  const data = { ...scenario.data, profile: { ...scenario.data?.profile, ...profile } };
  await launchApp(page, { path: scenario.path, data, time: scenario.time });
  await scenario.prepare?.(page, loadTranslator(profile.locale ?? 'en'));
}
