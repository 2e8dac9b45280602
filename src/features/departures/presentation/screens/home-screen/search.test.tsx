import { createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

test('lists the stops that match the query', async () => {
  const app = await createTestApp();
  await app.renderRoute('/');

  await fireEvent.changeText(
    screen.getByPlaceholderText('Search for a stop'),
    'post'
  );

  expect(await screen.findByText('Postplatz')).toBeOnTheScreen();
});
