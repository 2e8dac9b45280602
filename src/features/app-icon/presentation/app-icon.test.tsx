import { grantPlus, lapsePlus } from '@dev/testing/plus';
import { createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

async function selectNightIcon(setIcon = jest.fn(async () => {})) {
  const app = await createTestApp({
    adapters: { appIconSwitcher: { setIcon } },
  });
  await grantPlus(app);
  await app.renderRoute('/app-icon');
  await fireEvent.press(screen.getByText('Night line'));
  return { app, setIcon };
}

test('a choice changes the launcher icon', async () => {
  const { setIcon } = await selectNightIcon();

  expect(setIcon).toHaveBeenLastCalledWith('night');
  expect(screen.getByRole('radio', { name: 'Night line' })).toBeChecked();
});

test('a refusal keeps the previous choice and says so', async () => {
  await selectNightIcon(jest.fn().mockRejectedValue(new Error('refused')));

  expect(
    await screen.findByText('The icon could not be changed')
  ).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
});

test('a lapse restores the default icon', async () => {
  const { app, setIcon } = await selectNightIcon();

  await lapsePlus(app);

  expect(setIcon).toHaveBeenLastCalledWith('default');
});

test('a renewal brings the chosen icon back', async () => {
  const { app, setIcon } = await selectNightIcon();
  await lapsePlus(app);

  await grantPlus(app);

  expect(setIcon).toHaveBeenLastCalledWith('night');
});
