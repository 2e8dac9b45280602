import { findReleaseProblems } from './release';

const completeInputs = {
  apiUrl: 'https://api.example.org',
  androidMapKey: 'android-key',
  iosMapKey: 'ios-key',
  stopCount: 15000,
};

describe('findReleaseProblems', () => {
  it('accepts complete inputs', () => {
    expect(findReleaseProblems(completeInputs)).toEqual([]);
  });

  it.each([
    [{ apiUrl: undefined }, 'EXPO_PUBLIC_API_URL is not set'],
    [{ apiUrl: 'http://api.example.org' }, 'must start with https://'],
    [{ androidMapKey: '' }, 'GOOGLE_MAPS_ANDROID_API_KEY is not set'],
    [{ iosMapKey: undefined }, 'GOOGLE_MAPS_IOS_API_KEY is not set'],
    [{ stopCount: 0 }, 'stop-index.json has 0 stops'],
    [{ stopCount: 400 }, 'from the demo network'],
  ])('rejects %j', (override, expectedMessage) => {
    expect(findReleaseProblems({ ...completeInputs, ...override })).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });
});
