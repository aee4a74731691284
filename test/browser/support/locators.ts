import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores screens lower in the stack, which stay in the document. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getTeacherMarkup(page: Page) {
  return page.getByTestId('animated-teacher').innerHTML();
}
