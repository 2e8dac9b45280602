import { createServiceContext } from '@/core/services/create-service-context';

import type { OnboardingStore } from '../data/onboarding-store';

export const [OnboardingContext, useOnboardingStore] =
  createServiceContext<OnboardingStore>('Onboarding');
