import type { Page } from '@playwright/test';

import de from '@/core/i18n/locales/de/account.json';
import en from '@/core/i18n/locales/en/account.json';
import es from '@/core/i18n/locales/es/account.json';

import { DRESDEN_HBF, openApp, POSTPLATZ, seedStorage } from '../support/app';
import { API_URL, SERVER_TIME } from '../support/environment';
import { seedBilling } from '../support/plus';
import type { Scene } from './scene';

const TEXTS = { de, en, es };
const EMAIL = 'rider@example.org';
const SESSION = {
  accountId: 'account-1',
  email: EMAIL,
  accessToken: '',
  refreshToken: '',
  signedInAt: 0,
};

interface Setup {
  readonly path: string;
  readonly plus?: 'none' | 'active' | 'lapsed';
  readonly isSignedIn?: boolean;
  readonly ownerId?: string;
  /** The error code of every account request, or `pending` for no response. */
  readonly outcome?: string;
}

/** Replaces the account endpoints, whose attempt limits the variants would exceed. */
async function routeAccountRequests(
  page: Page,
  outcome: string | undefined
): Promise<void> {
  await page.route(
    new RegExp(`^${API_URL}/(auth|account|sync)`),
    async (route) => {
      if (outcome === 'pending') return;
      const changes = { cursor: '1', serverTime: SERVER_TIME, favourites: [] };
      await route.fulfill(
        outcome
          ? { status: 400, json: { code: outcome, message: outcome } }
          : { json: changes }
      );
    }
  );
}

/** `prepare` returns the text that shows the scene's state. */
function createScene(
  name: string,
  setup: Setup,
  prepare: (texts: typeof en, page: Page) => string | Promise<string>
): Scene {
  return {
    name,
    async open(page, { language }) {
      await seedBilling(page, { owns: setup.plus ?? 'active' });
      await seedStorage(page, 'session', {
        session: setup.isSignedIn ? SESSION : null,
        wasSessionEnded: false,
        pendingLink: null,
      });
      await seedStorage(page, 'sync-owner', {
        accountId: setup.ownerId ?? null,
      });
      await routeAccountRequests(page, setup.outcome);
      await openApp(page, setup.path, {
        settings: { language },
        favourites: [POSTPLATZ, DRESDEN_HBF],
      });
      await page
        .getByText(await prepare(TEXTS[language], page))
        .first()
        .waitFor();
    },
  };
}

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function fillCredentials(page: Page): Promise<void> {
  await page.locator('input:visible').first().fill(EMAIL);
  await page.locator('input:visible').last().fill('a long password');
}

const ACCOUNT = { path: '/account', isSignedIn: true };
const PASSWORD = { path: '/new-password', isSignedIn: true };
const LINK = { path: '/auth/link?token=T' };

export const scenes: Scene[] = [
  createScene(
    'account-free',
    { path: '/account', plus: 'none' },
    (texts) => texts.introduction.getPlus
  ),
  createScene(
    'account-signed-out',
    { path: '/account' },
    (texts) => texts.signUp.title
  ),
  createScene(
    'account-session-ended',
    { ...ACCOUNT, outcome: 'session_ended' },
    (texts) => texts.introduction.sessionEnded
  ),
  createScene('account-synced', ACCOUNT, (texts) => texts.sync.synced.title),
  createScene(
    'account-syncing',
    { ...ACCOUNT, outcome: 'pending' },
    (texts) => texts.sync.syncing.title
  ),
  createScene(
    'account-sync-failed',
    { ...ACCOUNT, outcome: 'database_unavailable' },
    (texts) => texts.sync.failed.title
  ),
  createScene(
    'account-lapsed',
    { ...ACCOUNT, plus: 'lapsed' },
    (texts) => texts.sync.plusRequired.title
  ),
  createScene(
    'account-takeover',
    { ...ACCOUNT, ownerId: 'account-2' },
    (texts) => texts.takeover.merge
  ),
  createScene('account-offline', ACCOUNT, async (texts, page) => {
    await page.getByText(texts.sync.synced.title).waitFor();
    await page.context().setOffline(true);
    return texts.sync.offline.detail;
  }),
  createScene('account-sign-out', ACCOUNT, async (texts, page) => {
    await pressButton(page, texts.signOut.action);
    return texts.signOut.message;
  }),
  createScene('account-delete', ACCOUNT, async (texts, page) => {
    await pressButton(page, texts.delete.action);
    return texts.delete.message;
  }),
  createScene('account-deleted', ACCOUNT, async (texts, page) => {
    await pressButton(page, texts.delete.action);
    await pressButton(page, texts.delete.confirm);
    return texts.delete.done;
  }),
  createScene(
    'account-sign-in',
    { path: '/sign-in' },
    (texts) => texts.signIn.subtitle
  ),
  createScene(
    'account-sign-in-refused',
    { path: '/sign-in', outcome: 'invalid_credentials' },
    async (texts, page) => {
      await fillCredentials(page);
      await pressButton(page, texts.signIn.title);
      return texts.failures.invalid_credentials;
    }
  ),
  createScene(
    'account-sign-up-invalid',
    { path: '/sign-in?mode=sign-up' },
    async (texts, page) => {
      await pressButton(page, texts.signUp.title);
      return texts.fieldErrors.emailInvalid;
    }
  ),
  createScene(
    'account-link-sent',
    { path: '/sign-in' },
    async (texts, page) => {
      await fillCredentials(page);
      await pressButton(page, texts.signIn.sendLink);
      return texts.linkSent.title;
    }
  ),
  createScene(
    'account-link-loading',
    { ...LINK, outcome: 'pending' },
    (texts) => texts.link.signingIn
  ),
  createScene(
    'account-link-expired',
    { ...LINK, outcome: 'link_expired' },
    (texts) => texts.link.link_expired.title
  ),
  createScene(
    'account-link-wrong-device',
    { ...LINK, outcome: 'link_wrong_device' },
    (texts) => texts.link.link_wrong_device.title
  ),
  createScene(
    'account-link-failed',
    { ...LINK, outcome: 'database_unavailable' },
    (texts) => texts.link.failed
  ),
  createScene('account-password', PASSWORD, (texts) => texts.password.save),
  createScene('account-password-saved', PASSWORD, async (texts, page) => {
    await fillCredentials(page);
    await pressButton(page, texts.password.save);
    return texts.password.saved;
  }),
];
