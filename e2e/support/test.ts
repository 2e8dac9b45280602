import { expect, test as baseTest } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend<{ pageErrors: Error[] }>({
  pageErrors: [
    async ({ page }, runTest) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
