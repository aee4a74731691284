import type { ReminderText } from '@/services/reminders/reminders';

const BANNER_STYLE = `
  position: fixed; top: 12px; left: 12px; right: 12px; z-index: 10000;
  display: grid; gap: 2px; box-sizing: border-box; max-width: 420px; margin: 0 auto;
  padding: 14px 18px; border-radius: 20px; box-shadow: 0 8px 28px rgb(0 0 0 / 35%);
  background: #2c2c2e; color: #fff; font: 16px/1.35 system-ui, sans-serif; cursor: pointer;
`;

/** Appends an imitation of a system notification to the page and returns its element. */
export function showNotificationBanner(text: ReminderText, onClick: () => void): HTMLElement {
  const title = document.createElement('strong');
  title.textContent = text.title;

  const banner = document.createElement('div');
  banner.setAttribute('role', 'alert');
  banner.setAttribute('data-testid', 'reminder-notification');
  banner.setAttribute('style', BANNER_STYLE);
  banner.append(title, text.body);
  banner.addEventListener('click', onClick);

  return document.body.appendChild(banner);
}
