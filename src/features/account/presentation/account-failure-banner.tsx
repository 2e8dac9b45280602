import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '@/core/api/api-failure';
import { Banner } from '@/core/components';

const EXPLAINED_CODES = [
  'invalid_credentials',
  'invalid_email',
  'too_many_attempts',
  'mail_unavailable',
  'too_many_favourites',
] as const;

/** Returns a function that explains a failure in one or two sentences. */
export function useDescribeFailure(): (failure: ApiFailure) => string {
  const { t } = useTranslation('account');
  return (failure) =>
    t(
      `failures.${EXPLAINED_CODES.find((code) => code === failure.code) ?? failure.kind}`
    );
}

export function AccountFailureBanner({
  failure,
}: {
  readonly failure: ApiFailure | undefined;
}): ReactElement | null {
  const describeFailure = useDescribeFailure();
  if (!failure) return null;
  return (
    <Banner
      tone="danger"
      icon={failure.kind === 'offline' ? WifiOff : CircleAlert}
      title={describeFailure(failure)}
    />
  );
}
