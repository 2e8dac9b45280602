import { SLOW_REPLY_MS } from '@dev/fakes/fake-billing';
import { grantPlus, lapsePlus } from '@dev/testing/plus';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/platform/unavailable-billing';

import { PlusScreen } from '.';

async function renderOffer() {
  const app = await createTestApp();
  await app.render(<PlusScreen />);
  await screen.findByText('Start free trial');
  return app;
}

function setStoreMode(app, mode) {
  app.services.plus.billing.store.setState({ mode });
}

function getEntitlement(app) {
  return app.services.plus.entitlementStore.getState().entitlement;
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

describe('offer', () => {
  test("lists the three plans with the store's prices", async () => {
    await renderOffer();

    expect(screen.getByRole('radio', { name: /Yearly/ })).toHaveTextContent(
      /9,99/
    );
    expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(
      /1,49/
    );
    expect(screen.getByRole('radio', { name: /Lifetime/ })).toHaveTextContent(
      /24,99/
    );
  });

  test('states the trial and renewal terms', async () => {
    await renderOffer();

    expect(
      screen.getByText(
        /Free for 14 days, then 9,99.€ a year. Renews automatically/
      )
    ).toBeVisible();
  });

  test('shows a skeleton while the store is slow', async () => {
    const app = await createTestApp();
    setStoreMode(app, 'slow');

    await app.render(<PlusScreen />);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('loads the plans on retry after the store was unreachable', async () => {
    const app = await createTestApp();
    setStoreMode(app, 'unreachable');
    await app.render(<PlusScreen />);
    await screen.findByText('The store is unavailable');

    setStoreMode(app, 'succeed');
    await pressButton('Retry');

    expect(await screen.findByText('Start free trial')).toBeVisible();
  });

  test('offers no second trial after a lapse', async () => {
    const app = await createTestApp();
    await grantPlus(app, 'yearly');
    await lapsePlus(app);

    await app.render(<PlusScreen />);

    expect(screen.getByText('Your Plus has ended')).toBeVisible();
    expect(await screen.findByText('Subscribe yearly')).toBeVisible();
  });
});

describe('purchase', () => {
  test('the yearly plan starts a trial', async () => {
    await renderOffer();

    await pressButton('Start free trial');

    expect(await screen.findByText(/Free until 27 January 2027/)).toBeVisible();
  });

  test('the monthly plan shows the end of its period', async () => {
    await renderOffer();

    await fireEvent.press(screen.getByText('Monthly'));
    await pressButton('Subscribe monthly');

    expect(await screen.findByText(/13 February 2027/)).toBeVisible();
  });

  test('the lifetime plan has no subscription to manage', async () => {
    await renderOffer();

    await fireEvent.press(screen.getByText('Lifetime'));
    await pressButton('Buy Plus');

    expect(await screen.findByText('Yours for life')).toBeVisible();
    expect(screen.queryByText('Manage subscription')).toBeNull();
  });

  test.each([
    ['cancel', 'You have not been charged.'],
    ['fail', 'The purchase failed'],
    ['pending', 'Waiting for the store'],
    ['unreachable', 'The store did not answer'],
  ])(
    'store mode %s shows "%s" and grants nothing',
    async (mode, expectedText) => {
      const app = await renderOffer();
      setStoreMode(app, mode);

      await pressButton('Start free trial');

      expect(await screen.findByText(expectedText)).toBeVisible();
      expect(getEntitlement(app).active).toBe(false);
    }
  );

  test('a pending purchase that the store approves becomes active', async () => {
    const app = await renderOffer();
    setStoreMode(app, 'pending');
    await pressButton('Start free trial');

    await grantPlus(app, 'yearly');

    expect(screen.getByText('Your free trial is running')).toBeVisible();
    expect(screen.queryByText('Waiting for the store')).toBeNull();
  });

  test('a slow purchase cannot be started twice', async () => {
    const app = await renderOffer();
    const purchase = jest.spyOn(app.services.plus.billing, 'purchase');
    setStoreMode(app, 'slow');

    await pressButton('Start free trial');
    await app.services.plus.purchaseStore.getState().purchasePlan('monthly');
    await advanceTime(SLOW_REPLY_MS);

    expect(purchase.mock.calls).toEqual([['yearly']]);
  });
});

describe('restore', () => {
  test('activates a purchase from another device', async () => {
    const app = await renderOffer();
    app.services.plus.billing.grantPlan('lifetime');

    await pressButton('Restore purchase');

    expect(await screen.findByText('Purchase restored')).toBeVisible();
    expect(getEntitlement(app).active).toBe(true);
  });

  test.each([
    ['succeed', 'Nothing to restore'],
    ['fail', 'Restoring failed'],
    ['unreachable', 'The store did not answer'],
  ])(
    'store mode %s without a purchase shows "%s"',
    async (mode, expectedText) => {
      const app = await renderOffer();
      setStoreMode(app, mode);

      await pressButton('Restore purchase');

      expect(await screen.findByText(expectedText)).toBeVisible();
    }
  );
});

test("the release's billing adapter offers no plan", async () => {
  const app = await createTestApp({
    adapters: { billing: unavailableBilling },
  });

  await app.render(<PlusScreen />);

  expect(await screen.findByText('The store is unavailable')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});
