import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/core/components';
import { useLocation } from '@/core/location/use-location';
import { useHardwareBack } from '@/core/navigation/use-hardware-back';

import { useOnboardingStore } from '../onboarding-context';
import { IntroProgress } from './_intro-progress';
import {
  IntroAreaStep,
  IntroLanguageStep,
  IntroLocationStep,
} from './_intro-steps';

const STEPS = [IntroLanguageStep, IntroAreaStep, IntroLocationStep];
const MAX_WIDTH = 520;

export function IntroScreen(): ReactElement {
  const { t } = useTranslation(['common', 'onboarding']);
  const { completeIntro } = useOnboardingStore().getState();
  const { status, requestLocation } = useLocation();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex] ?? IntroLanguageStep;
  const showPreviousStep =
    stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(showPreviousStep);

  function enableLocation(): void {
    // The home tab shows the outcome, so a slow position fix need not hold the user here.
    if (status !== 'blocked') void requestLocation();
    completeIntro();
  }

  return (
    <Screen
      key={stepIndex}
      maxWidth={MAX_WIDTH}
      header={
        <IntroProgress
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          onBack={showPreviousStep}
        />
      }
      footer={
        Step === IntroLocationStep ? (
          <>
            <Button
              label={t('onboarding:location.enable')}
              onPress={enableLocation}
            />
            <Button
              testID="intro-skip"
              label={t('actions.notNow')}
              variant="plain"
              onPress={completeIntro}
            />
          </>
        ) : (
          <Button
            testID="intro-continue"
            label={t('actions.continue')}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        )
      }
    >
      <Step />
    </Screen>
  );
}
