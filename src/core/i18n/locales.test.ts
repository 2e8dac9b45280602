import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`)
  );
}

function listKeys(resources) {
  return flattenMessages(resources)
    .map(([key]) => key)
    .sort();
}

function mapPlaceholders(resources) {
  return Object.fromEntries(
    flattenMessages(resources).map(([key, message]) => [
      key,
      (message.match(/{{[^}]+}}|<\w+>/g) ?? []).sort(),
    ])
  );
}

describe.each([
  ['German', de],
  ['Spanish', es],
])('%s', (_name, resources) => {
  test('has exactly the English keys', () => {
    expect(listKeys(resources)).toEqual(listKeys(en));
  });

  test('has the English placeholders in each message', () => {
    expect(mapPlaceholders(resources)).toEqual(mapPlaceholders(en));
  });
});

test('no message is empty', () => {
  const messages = flattenMessages({ en, de, es });
  expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
});
