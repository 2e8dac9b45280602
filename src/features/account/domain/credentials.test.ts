import {
  validateEmail,
  validateNewPassword,
  validatePassword,
} from './credentials';

test.each([' Rider@Example.org ', 'jörg+tram@müller.example'])(
  'accepts the address %p',
  (email) => {
    expect(validateEmail(email)).toBeUndefined();
  }
);

test.each(['', 'rider', 'rider@', 'two riders@example.org'])(
  'rejects the address %p',
  (email) => {
    expect(validateEmail(email)).toBe('emailInvalid');
  }
);

test('counts the minimum password length in characters', () => {
  expect(validateNewPassword('🚋'.repeat(7))).toBe('passwordTooShort');
  expect(validateNewPassword('🚋'.repeat(8))).toBeUndefined();
});

test('counts the maximum password length in bytes', () => {
  expect(validatePassword('ä'.repeat(36))).toBeUndefined();
  expect(validatePassword('ä'.repeat(37))).toBe('passwordTooLong');
});
