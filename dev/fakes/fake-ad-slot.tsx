import { err, ok } from 'neverthrow';
import type { ReactElement } from 'react';

import { Text } from '@/core/components';
import type { BillingService } from '@/features/plus/domain/billing';
import type { AdSlot } from '@/features/plus/presentation/ad-slot';
import { createHouseAdSlot } from '@/features/plus/presentation/house-ad';

export const AD_MODES = ['house', 'placeholder', 'fail'] as const;

function PlaceholderAd(): ReactElement {
  return <Text>Placeholder for a vendor’s ad</Text>;
}

/** Serves the release's own ad, a placeholder or a failure, as `getMode` says. */
export function createFakeAdSlot(
  billing: BillingService,
  getMode: () => (typeof AD_MODES)[number]
): AdSlot {
  return {
    async loadAd() {
      if (getMode() === 'house') return createHouseAdSlot(billing).loadAd();
      return getMode() === 'placeholder' ? ok(PlaceholderAd) : err('no_ad');
    },
  };
}
