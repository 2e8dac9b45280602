import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, use, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  Banner,
  Chip,
  Icon,
  Section,
  Sheet,
  Touchable,
} from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';
import { createThemedStyles, radii, sizes, spacing } from '@/core/theme';
import { PLAN_IDS } from '@/features/plus/domain/billing';
import { usePlusServices } from '@/features/plus/presentation/plus-services';

import { AD_MODES } from '../fakes/fake-ad-slot';
import { BILLING_MODES, fakeBillingSchema } from '../fakes/fake-billing';
import { type DevControls, LOCATION_MODES } from './dev-controls';
import { API_FAULT_MODES, useApiFault } from './use-api-fault';

const OWNERSHIPS = ['none', ...PLAN_IDS, 'lapsed'] as const;

interface ChoiceProps<T> {
  readonly title: string;
  readonly options: readonly T[];
  readonly value: T;
  readonly onChange: (value: T) => void;
}

function Choice<T extends string>({
  title,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <Section title={title}>
      <View role="group" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option}
            label={option}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Section>
  );
}

function DevOptions({
  controls,
}: {
  readonly controls: DevControls;
}): ReactElement {
  const { billing, optionsStore } = controls;
  const { locationStore } = useCoreServices();
  const { entitlementStore } = usePlusServices();
  const { mode, entitlement } = useStore(billing.store);
  const { adMode, locationMode } = useStore(optionsStore);
  const apiFault = useApiFault();

  function setOwnership(ownership: (typeof OWNERSHIPS)[number]): void {
    if (ownership === 'none')
      billing.store.setState(fakeBillingSchema.parse({ mode }));
    else if (ownership === 'lapsed') billing.lapsePlan();
    else billing.grantPlan(ownership);
    void entitlementStore.getState().refreshEntitlement();
  }

  function setLocationMode(nextMode: typeof locationMode): void {
    optionsStore.setState({ locationMode: nextMode });
    void locationStore.getState().refreshLocation();
  }

  const isLapsed = !entitlement.active && entitlement.plan !== null;
  return (
    <>
      <Choice
        title="Plus"
        options={OWNERSHIPS}
        value={isLapsed ? 'lapsed' : (entitlement.plan ?? 'none')}
        onChange={setOwnership}
      />
      <Choice
        title="Store replies"
        options={BILLING_MODES}
        value={mode}
        onChange={(nextMode) => billing.store.setState({ mode: nextMode })}
      />
      <Choice
        title="Next ad"
        options={AD_MODES}
        value={adMode}
        onChange={(nextMode) => optionsStore.setState({ adMode: nextMode })}
      />
      <Choice
        title="Location"
        options={LOCATION_MODES}
        value={locationMode}
        onChange={setLocationMode}
      />
      <Choice
        title="API fault"
        options={API_FAULT_MODES}
        value={apiFault.mode}
        onChange={apiFault.setMode}
      />
      {apiFault.error && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={`/dev/faults failed: ${apiFault.error.message}`}
        />
      )}
    </>
  );
}

/** A tab in the screen's right margin that opens the controls of the fakes. */
export function DevMenu({
  controls,
}: {
  readonly controls: Promise<DevControls>;
}): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        testID="dev-menu"
        aria-label="Dev menu"
        hitSlop={{ left: spacing.sm }}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Icon
          icon={Wrench}
          size={sizes.iconSmall - spacing.xs}
          color="textMuted"
        />
      </Touchable>
      <Sheet isOpen={isOpen} title="Dev menu" onClose={() => setIsOpen(false)}>
        <DevOptions controls={use(controls)} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    position: 'absolute',
    right: 0,
    top: '60%',
    width: sizes.iconSmall,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.badge,
    borderBottomLeftRadius: radii.badge,
    backgroundColor: colors.inputBackground,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
