import { createAccountApi, CREDENTIALS } from '@dev/fakes/account-fixtures';
import { grantPlus, lapsePlus } from '@dev/testing/plus';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

async function openRoute(
  url,
  { hasPlus = true, isSignedIn = false, prepare = (_app) => {} } = {}
) {
  const app = await createTestApp({ api: createAccountApi() });
  if (hasPlus) await grantPlus(app);
  if (isSignedIn) await app.services.account.authClient.signIn(CREDENTIALS);
  await advanceTime(0);
  await prepare(app);
  await app.renderRoute(url);
  return {
    ...app,
    findBody: (route) =>
      app.api.requests.findLast((request) => request.route === route)?.body,
  };
}

const fillField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function pressButton(name) {
  await fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(0);
}

async function fillCredentials(password = CREDENTIALS.password) {
  await fillField('E-mail address', ` ${CREDENTIALS.email} `);
  await fillField('Password', password);
}

describe('sign-in', () => {
  test('is closed to a free user', async () => {
    await openRoute('/sign-in', { hasPlus: false });

    expect(screen.queryByLabelText('E-mail address')).toBeNull();
    expect(screen.getByText('Restore purchase')).toBeOnTheScreen();
  });

  test('leads to a synced account', async () => {
    await openRoute('/sign-in');
    await fillCredentials();

    await pressButton('Sign in');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('keeps the input after a wrong password', async () => {
    const app = await openRoute('/sign-in');
    app.api.setFault({
      kind: 'refuse',
      status: 403,
      code: 'invalid_credentials',
    });
    await fillCredentials('wrong password');

    await pressButton('Sign in');

    expect(
      screen.getByText('The e-mail address or password is wrong.')
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      'wrong password'
    );
  });

  test('asks for a link without a password', async () => {
    const app = await openRoute('/sign-in');
    await fillCredentials('');

    await pressButton('E-mail me a link');

    expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
    expect(app.findBody('POST /auth/magic-link')).toMatchObject({
      email: CREDENTIALS.email,
      language: 'en',
    });
  });

  test('refuses a short password for a new account', async () => {
    const app = await openRoute('/sign-in?mode=sign-up');
    await fillCredentials('short');

    await pressButton('Create account');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(app.findBody('POST /auth/sign-up')).toBeUndefined();
  });
});

describe('link', () => {
  test.each([
    ['link_expired', 'This link has expired'],
    ['link_wrong_device', 'This link is for another device'],
  ])('explains %s', async (code, title) => {
    await openRoute('/auth/link?token=T', {
      prepare: (app) => app.api.setFault({ kind: 'refuse', status: 403, code }),
    });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('can be retried after a network failure', async () => {
    const app = await openRoute('/auth/link?token=T', {
      prepare: ({ api }) => api.setFault({ kind: 'fail' }),
    });
    await screen.findByText('We couldn’t sign you in');
    app.api.setFault(null);

    await pressButton('Try again');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });
});

describe('new password', () => {
  test('needs the current password long after sign-in', async () => {
    await openRoute('/new-password', {
      isSignedIn: true,
      prepare: () => advanceTime(15 * 60_000),
    });

    expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
  });

  test('asks for the current password when the server requires it', async () => {
    const app = await openRoute('/new-password', { isSignedIn: true });
    app.api.setFault({
      kind: 'refuse',
      status: 403,
      code: 'current_password_required',
    });
    await fillField('New password', 'a new password');

    await pressButton('Save password');

    expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('offers Plus instead of sign-in to a free user', async () => {
    await openRoute('/account', { hasPlus: false });

    expect(screen.getByText('Sync with Bimmel Plus')).toBeOnTheScreen();
    expect(screen.queryByText(/^Sign in/)).toBeNull();
  });

  test('signs out offline after Plus has lapsed', async () => {
    const app = await openRoute('/account', {
      isSignedIn: true,
      prepare: lapsePlus,
    });
    app.api.setFault({ kind: 'fail' });

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(
      screen.getByText('Sign in to manage your account')
    ).toBeOnTheScreen();
  });

  test('is deleted only after confirmation, also without Plus', async () => {
    const app = await openRoute('/account', {
      isSignedIn: true,
      prepare: lapsePlus,
    });
    await pressButton('Delete account');
    expect(app.api.requests.map((request) => request.route)).not.toContain(
      'DELETE /account'
    );

    await pressButton('Delete for good');

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });

  test('stays signed in when the deletion fails', async () => {
    const app = await openRoute('/account', { isSignedIn: true });
    app.api.setFault({ kind: 'fail' });
    await pressButton('Delete account');

    await pressButton('Delete for good');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(app.services.account.sessionStore.getState().session).not.toBeNull();
  });
});
