import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ComfortChoices } from './ComfortChoices';
import { EnergyChoices } from './EnergyChoices';
import { FitStepLayout } from './FitStepLayout';
import { ReminderStep } from './ReminderStep';
import type { FitStep } from './fitSteps';
import { NotFoundScreen } from '../navigation/NotFoundScreen';

type FindYourFitProps = { onOpenStep: (step: FitStep) => void; onFinish: () => void };

/** Shows the route's `step`. Each answer is saved when it is given, so skipping keeps it. */
export function FindYourFit({ onOpenStep, onFinish }: FindYourFitProps): ReactElement {
  const { step } = useLocalSearchParams<{ step: string }>();

  switch (step) {
    case 'comfort':
      return (
        <FitStepLayout step={step} onSubmit={() => onOpenStep('energy')} onSkip={onFinish}>
          <ComfortChoices />
        </FitStepLayout>
      );
    case 'energy':
      return (
        <FitStepLayout step={step} onSubmit={() => onOpenStep('reminder')} onSkip={onFinish}>
          <EnergyChoices />
        </FitStepLayout>
      );
    case 'reminder':
      return <ReminderStep onFinish={onFinish} />;
    default:
      return <NotFoundScreen />;
  }
}
