import type { Scenario } from './scenario';
import { getButton } from '../browser/support/locators';
import { denyNotifications } from '../browser/support/reminders';

const NEW_USER = { profile: { disclaimerAccepted: false, onboardingDone: false } };
const AFTER_DISCLAIMER = { profile: { onboardingDone: false } };

export const scenarios: Scenario[] = [
  { name: 'onboarding-welcome', path: '/welcome', data: NEW_USER },
  { name: 'onboarding-disclaimer', path: '/welcome/disclaimer', data: NEW_USER },
  { name: 'onboarding-comfort', path: '/welcome/fit/comfort', data: AFTER_DISCLAIMER },
  { name: 'onboarding-energy', path: '/welcome/fit/energy', data: AFTER_DISCLAIMER },
  { name: 'onboarding-reminder', path: '/welcome/fit/reminder', data: AFTER_DISCLAIMER },
  {
    name: 'onboarding-reminder-denied',
    path: '/welcome/fit/reminder',
    data: AFTER_DISCLAIMER,
    async prepare(page, t) {
      await denyNotifications(page);
      await getButton(page, t('reminders.remindMe')).click();
      await page.getByRole('dialog').waitFor();
    },
  },
];
