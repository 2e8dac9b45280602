import { createTestApp } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

import licences from '@/assets/open-source-licences.json';

import { dependencies } from '../../../../package.json';
import { LicencesScreen } from './licences-screen';

async function renderScreen() {
  const app = await createTestApp();
  await app.render(<LicencesScreen />);
  return app;
}

test.each([
  /DELFI e.V. \(delfi.de\)/,
  /via Transitous/,
  /Verkehrsverbund Oberelbe/,
  /Deutsche Bahn AG/,
  /Landeshauptstadt Dresden/,
  /private, independent app/,
])('shows %s', async (text) => {
  await renderScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a source's licence opens its text", async () => {
  const app = await renderScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'CC BY-SA 4.0' }));
  expect(app.services.core.openUrl).toHaveBeenCalledWith(
    'https://creativecommons.org/licenses/by-sa/4.0/'
  );
});

test('the generated list has every direct dependency', () => {
  expect(licences.packages.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies))
  );
});
