import { grantPlus, lapsePlus } from '@dev/testing/plus';
import { createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

test.each([
  '/board/de:14612:37',
  '/offline',
  '/widgets',
  '/app-icon',
  '/time-lapse',
])('a link to %s shows the plans to a free user', async (url) => {
  const app = await createTestApp();

  await app.renderRoute(url);

  expect(await screen.findByText('Start free trial')).toBeVisible();
});

test('a purchase reveals the linked screen', async () => {
  const app = await createTestApp();
  await app.renderRoute('/app-icon');

  await fireEvent.press(await screen.findByText('Start free trial'));

  expect(await screen.findByText('Night line')).toBeVisible();
});

test('a lapse closes a paid screen that is open', async () => {
  const app = await createTestApp();
  await grantPlus(app);
  await app.renderRoute('/app-icon');

  await lapsePlus(app);

  expect(screen.getByText('Your Plus has ended')).toBeVisible();
});
