import { createPlusAdapters, grantPlus } from '@dev/testing/plus';
import { advanceTime, createTestApp } from '@dev/testing/render';
import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/platform/unavailable-billing';

import { AdRow } from './ad-row';
import { createHouseAdSlot } from './house-ad';

async function renderAdRow(adapters = {}) {
  const app = await createTestApp({ adapters });
  await app.render(<AdRow />);
  await advanceTime(0);
  return app;
}

test("labels the app's own ad as an advertisement", async () => {
  await renderAdRow();

  expect(screen.getByTestId('ad-row')).toHaveTextContent(
    /^Advertisement.*no ads/
  );
});

test('disappears when Plus becomes active', async () => {
  const app = await renderAdRow();

  await grantPlus(app);

  expect(screen.queryByTestId('ad-row')).toBeNull();
});

test('collapses when the ad fails to load', async () => {
  await renderAdRow(createPlusAdapters('fail'));

  expect(screen.queryByTestId('ad-row')).toBeNull();
});

test('does not advertise Plus while the store is unavailable', async () => {
  await renderAdRow({ adSlot: createHouseAdSlot(unavailableBilling) });

  expect(screen.queryByTestId('ad-row')).toBeNull();
});
