import type { Browser, Page } from '@playwright/test';

import { DRESDEN_HBF, openApp, POSTPLATZ } from './support/app';
import { createEmail, readLatestMail } from './support/inbox';
import { grantPlus } from './support/plus';
import { expect, test } from './support/test';

const PASSWORD = 'correct password';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last();
const getUnstarButton = (page: Page, stop: { name: string }) =>
  getButton(page, `Remove ${stop.name} from favourites`);

async function openSignIn(
  page: Page,
  state: Parameters<typeof openApp>[2] = {}
): Promise<Page> {
  await grantPlus(page);
  await openApp(page, '/account', state);
  await getButton(page, 'Sign in').click();
  return page;
}

async function openSecondDevice(browser: Browser, state = {}): Promise<Page> {
  return openSignIn(await (await browser.newContext()).newPage(), state);
}

async function submitForm(
  page: Page,
  button: string,
  email: string,
  password = ''
): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, button).click();
}

async function readLink(page: Page, email: string): Promise<string> {
  await expect(page.getByText('Check your inbox')).toBeVisible();
  return (await readLatestMail(email)).previewLink;
}

async function createAccount(
  page: Page,
  email = createEmail()
): Promise<string> {
  await getButton(page, 'Create account').click();
  await expect(page.getByText('At least 8 characters')).toBeVisible();
  await submitForm(page, 'Create account', email, PASSWORD);
  await page.goto(await readLink(page, email));
  await expect(page.getByText('Up to date')).toBeVisible();
  return email;
}

test('two devices sync favourites and settings after a sign-in by magic link', async ({
  page: phone,
  browser,
}) => {
  await openSignIn(phone, {
    favourites: [POSTPLATZ],
    settings: { areaId: 'leipzig' },
  });
  const email = await createAccount(phone);
  const tablet = await openSecondDevice(browser, { favourites: [DRESDEN_HBF] });

  await submitForm(tablet, 'E-mail me a link', email);
  await tablet.goto(await readLink(tablet, email));
  await expect(tablet.getByText(/^2 favourites/)).toBeVisible();
  await tablet.goto('/');
  await expect(
    tablet.getByRole('button', { name: /Leipzig/ }).first()
  ).toBeVisible();

  await tablet.goto(`/stop/${POSTPLATZ.id}`);
  const upload = tablet.waitForResponse(
    (response) => response.request().method() === 'PUT'
  );
  await getUnstarButton(tablet, POSTPLATZ).click();
  await upload;

  await phone.goto(`/stop/${DRESDEN_HBF.id}`);
  await expect(getUnstarButton(phone, DRESDEN_HBF)).toBeVisible();
  await phone.goto('/account');
  await expect(phone.getByText(/^1 favourite /)).toBeVisible();
});

test('a link opened on another device says so and stays valid', async ({
  page: phone,
  browser,
}) => {
  const email = createEmail();
  await submitForm(await openSignIn(phone), 'E-mail me a link', email);
  const link = await readLink(phone, email);
  const tablet = await openSecondDevice(browser);

  await tablet.goto(link);

  await expect(
    tablet.getByText('This link is for another device')
  ).toBeVisible();
  await phone.goto(link);
  await expect(phone.getByText('Up to date')).toBeVisible();
});

test('a link recovers a forgotten password', async ({
  page: phone,
  browser,
}) => {
  const email = await createAccount(await openSignIn(phone));
  const tablet = await openSecondDevice(browser);
  await submitForm(tablet, 'Forgot your password?', email);
  await tablet.goto(await readLink(tablet, email));

  await tablet
    .getByRole('textbox', { name: 'New password' })
    .fill('a new password');
  await getButton(tablet, 'Save password').click();

  await expect(tablet.getByText('Password saved')).toBeVisible();
  await getButton(phone, 'Sync now').click();
  await getButton(phone, 'Sign in').click();
  await submitForm(phone, 'Sign in', email, 'a new password');
  await expect(phone.getByText('Up to date')).toBeVisible();
});

test('deleting the account signs out the other device', async ({
  page: phone,
  browser,
}) => {
  const email = await createAccount(await openSignIn(phone));
  const tablet = await openSecondDevice(browser);
  await submitForm(tablet, 'Sign in', email, PASSWORD);
  await expect(tablet.getByText('Up to date')).toBeVisible();

  await getButton(phone, 'Delete account').click();
  await getButton(phone, 'Delete for good').click();

  await expect(phone.getByText('Your account has been deleted')).toBeVisible();
  await getButton(tablet, 'Sync now').click();
  await expect(tablet.getByText('You have been signed out')).toBeVisible();
});
