import type { Variant } from './scene';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 1180, height: 820 };

const BASE = { language: 'en', colorScheme: 'light', viewport: PHONE } as const;

export const VARIANTS: readonly Variant[] = [
  { ...BASE, name: 'phone-light' },
  { ...BASE, name: 'phone-dark', colorScheme: 'dark' },
  { ...BASE, name: 'tablet-light', viewport: TABLET },
  { ...BASE, name: 'tablet-dark', viewport: TABLET, colorScheme: 'dark' },
  { ...BASE, name: 'small-de', viewport: SMALL_PHONE, language: 'de' },
  { ...BASE, name: 'small-es', viewport: SMALL_PHONE, language: 'es' },
];
