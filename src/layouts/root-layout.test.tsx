import { BOARD, POSTPLATZ } from '@dev/fakes/api-fixtures';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

const BOARD_URL = `/stop/${POSTPLATZ.id}`;

afterEach(() => jest.restoreAllMocks());

test("the introduction starts in the device's language", async () => {
  const app = await createTestApp({
    isIntroCompleted: false,
    adapters: { deviceLanguageCodes: ['fr', 'es'] },
  });
  await app.renderRoute('/');
  expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
});

test('a link that starts a fresh install opens after the introduction', async () => {
  const app = await createTestApp({ isIntroCompleted: false });
  await app.renderRoute(BOARD_URL);

  await fireEvent.press(screen.getByText('Continue'));
  await fireEvent.press(screen.getByText('Continue'));
  await fireEvent.press(screen.getByText('Not now'));

  expect(await screen.findByText('Laubegast')).toBeOnTheScreen();
});

test('"back" on a screen that a link opened leads to the home tab', async () => {
  await (await createTestApp()).renderRoute(BOARD_URL);
  await fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByTestId('stop-search')).toBeOnTheScreen();
});

test('an unknown route offers the way to the home tab', async () => {
  await (await createTestApp()).renderRoute('/no-such-page');
  await fireEvent.press(screen.getByText('Go to departures'));
  expect(await screen.findByTestId('stop-search')).toBeOnTheScreen();
});

test('damaged storage is reported and the app still starts', async () => {
  const app = await createTestApp({
    adapters: { storage: createMemoryStorage({ settings: '{' }) },
  });
  await app.renderRoute('/');

  expect(
    screen.getByText('Some saved data could not be read')
  ).toBeOnTheScreen();
  expect(screen.getByTestId('stop-search')).toBeOnTheScreen();
});

test('a failed save is reported', async () => {
  const storage = createMemoryStorage();
  await (await createTestApp({ adapters: { storage } })).renderRoute('/more');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full.'));

  await fireEvent(screen.getByRole('switch'), 'valueChange', true);

  expect(
    await screen.findByText('Your change could not be saved')
  ).toBeOnTheScreen();
});

test('a render error shows a screen that leads back to the home tab', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await createTestApp();
  app.api.setResponse('GET /departures', { ...BOARD, departures: null });
  await app.renderRoute(BOARD_URL);
  await screen.findByText('Something went wrong');

  await fireEvent.press(screen.getByText('Go to departures'));

  expect(await screen.findByTestId('stop-search')).toBeOnTheScreen();
});
