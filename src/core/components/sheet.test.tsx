import { createTestApp } from '@dev/testing/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

test('a sheet closes when a link opens another screen', async () => {
  const app = await createTestApp();
  await app.renderRoute('/');
  await fireEvent.press(screen.getByTestId('area-chip'));
  await screen.findByText('Upper Lusatia');

  await act(() => router.push('/licences'));

  expect(
    screen.queryByText('Upper Lusatia', { includeHiddenElements: true })
  ).toBeNull();
});
