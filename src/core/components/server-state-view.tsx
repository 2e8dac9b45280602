import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiFailureKind } from '@/core/api/api-failure';
import type { ServerState } from '@/core/api/use-server-query';
import { formatClockTime } from '@/core/time/berlin-time';

import { Banner } from './banner';
import { Card } from './card';
import { EmptyState } from './empty-state';
import { SkeletonList } from './skeleton';
import { usePendingAction } from './use-pending-action';

const FAILURE_ICONS = {
  offline: WifiOff,
  slow: Hourglass,
  refused: CloudAlert,
};

interface FailureBannerProps {
  readonly state: Pick<
    ServerState<unknown>,
    'status' | 'updatedAt' | 'refetch'
  >;
}

/** Names the failure and offers a retry. Renders nothing without a failure. */
export function FailureBanner({
  state: { status, updatedAt, refetch },
}: FailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const [isRetrying, retryRequest] = usePendingAction(refetch);
  if (status === 'loading' || status === 'ready') return null;

  const time = updatedAt === undefined ? undefined : formatClockTime(updatedAt);
  const isOffline = status === 'offline';
  return (
    <Banner
      icon={FAILURE_ICONS[status]}
      title={
        isOffline && time
          ? t('states.offlineWithData', { time })
          : t(`states.${status}`)
      }
      message={
        !isOffline && time ? t('states.lastUpdate', { time }) : undefined
      }
      action={{
        label: t('actions.retry'),
        onPress: retryRequest,
        loading: isRetrying,
      }}
    />
  );
}

interface FailureCardProps {
  readonly kind: ApiFailureKind;
  readonly onRetry: () => Promise<unknown>;
}

/** Stands in for content that could not be loaded. */
export function FailureCard({ kind, onRetry }: FailureCardProps): ReactElement {
  const { t } = useTranslation();
  const [isRetrying, retryRequest] = usePendingAction(onRetry);
  return (
    <Card role="alert">
      <EmptyState
        icon={FAILURE_ICONS[kind]}
        tone="neutral"
        title={t(`states.${kind}`)}
        message={t(`states.${kind}Hint`)}
        action={{
          label: t('actions.retry'),
          onPress: retryRequest,
          loading: isRetrying,
        }}
      />
    </Card>
  );
}

interface Props<T> {
  readonly state: ServerState<T>;
  readonly skeleton?: ReactNode;
  readonly children: (data: T) => ReactNode;
}

/** Renders a skeleton, the data under a banner for any failure, or the failure alone. */
export function ServerStateView<T>({
  state,
  skeleton = <SkeletonList />,
  children,
}: Props<T>): ReactNode {
  if (state.data !== undefined) {
    return (
      <>
        <FailureBanner state={state} />
        {children(state.data)}
      </>
    );
  }
  if (state.status === 'loading' || state.status === 'ready') return skeleton;
  return <FailureCard kind={state.status} onRetry={state.refetch} />;
}
