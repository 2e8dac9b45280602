import type { Result } from 'neverthrow';
import type { ComponentType } from 'react';

/** The source of the ad at the end of a list. */
export interface AdSlot {
  /** Resolves to the component that draws one ad. Never rejects. */
  readonly loadAd: () => Promise<Result<ComponentType, 'no_ad'>>;
}
