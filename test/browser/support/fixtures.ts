import { test as baseTest, expect } from '@playwright/test';

/** Every test also fails on a console warning, an uncaught error or a request to another origin. */
export const test = baseTest.extend<{ assertNoProblems: void }>({
  assertNoProblems: [
    async ({ context, baseURL }, runTest) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) problems.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) problems.push(`Request to ${origin}`);
      });

      await runTest();

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
