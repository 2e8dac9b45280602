import type { Page } from '@playwright/test';

export interface Variant {
  readonly name: string;
  readonly language: 'en' | 'de' | 'es';
  readonly colorScheme: 'light' | 'dark';
  readonly viewport: { readonly width: number; readonly height: number };
}

/** One screen in one state. */
export interface Scene {
  /** The screenshot's file name, such as `stop-board-offline`. */
  readonly name: string;
  readonly isLandscape?: boolean;
  /** Opens the screen in `variant.language` and resolves when it shows the state. */
  readonly open: (page: Page, variant: Variant) => Promise<void>;
}
