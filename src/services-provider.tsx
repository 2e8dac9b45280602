import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { Context, ReactElement, ReactNode } from 'react';

import { LiveClientContext } from '@/core/live/use-live-subscription';
import { CoreProvider } from '@/core/services/core-provider';
import { AccountContext } from '@/features/account/presentation/use-account';
import { AppIconContext } from '@/features/app-icon/presentation/app-icon-services';
import { BoardContext } from '@/features/board/presentation/board-services';
import { FavouritesContext } from '@/features/favourites/presentation/use-favourites';
import { JourneysContext } from '@/features/journeys/presentation/journey-services';
import { MapServicesContext } from '@/features/map/presentation/map-services';
import { OfflineContext } from '@/features/offline/presentation/use-offline';
import { OnboardingContext } from '@/features/onboarding/presentation/onboarding-context';
import { CacheLifetimeProvider } from '@/features/plus/presentation/cache-lifetime-provider';
import { PlusContext } from '@/features/plus/presentation/plus-services';
import { AppearanceProvider } from '@/features/settings/presentation/appearance-provider';
import { SettingsContext } from '@/features/settings/presentation/use-settings';
import { StopsContext } from '@/features/stops/presentation/use-stops';
import { WidgetsContext } from '@/features/widgets/presentation/use-widgets';

import type { Services } from './services';

type Wrapper = (children: ReactNode) => ReactElement;

function provideValue<T>(ServiceContext: Context<T | null>, value: T): Wrapper {
  return function wrapChildren(children) {
    return <ServiceContext value={value}>{children}</ServiceContext>;
  };
}

interface Props {
  readonly services: Services;
  readonly children: ReactNode;
}

/** Hands each feature its part of the dependency graph. */
export function ServicesProvider({ services, children }: Props): ReactElement {
  const featureProviders = [
    provideValue(SettingsContext, services.settings),
    provideValue(FavouritesContext, services.favourites),
    provideValue(OnboardingContext, services.onboarding),
    provideValue(StopsContext, services.stops),
    provideValue(JourneysContext, services.journeys),
    provideValue(PlusContext, services.plus),
    provideValue(AccountContext, services.account),
    provideValue(OfflineContext, services.offline),
    provideValue(BoardContext, services.board),
    provideValue(WidgetsContext, services.widgets),
    provideValue(AppIconContext, services.appIconSwitcher),
    provideValue(LiveClientContext, services.live),
    provideValue(MapServicesContext, services.map),
  ];
  const content = (
    <AppearanceProvider>
      <CacheLifetimeProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </CacheLifetimeProvider>
    </AppearanceProvider>
  );
  return (
    <CoreProvider services={services.core}>
      {featureProviders.reduceRight((inner, wrap) => wrap(inner), content)}
    </CoreProvider>
  );
}
