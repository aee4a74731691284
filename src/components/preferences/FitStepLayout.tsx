import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { FIT_STEPS, type FitStep } from './fitSteps';
import { SegmentedProgress } from '../charts/SegmentedProgress';
import { StackScreen } from '../navigation/StackScreen';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';

type FitStepLayoutProps = PropsWithChildren<{
  step: FitStep;
  submitLabel?: string;
  onSubmit: () => void;
  onSkip: () => void;
}>;

export function FitStepLayout({
  step,
  submitLabel,
  onSubmit,
  onSkip,
  children,
}: FitStepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const stepIndex = FIT_STEPS.indexOf(step);

  return (
    <StackScreen
      title={t('preferences.findYourFit')}
      subtitle={t('preferences.stepProgress', { step: stepIndex + 1, total: FIT_STEPS.length })}
      footer={
        <ButtonRow>
          <Button label={t('preferences.skip')} variant="secondary" onPress={onSkip} />
          <Button label={submitLabel ?? t('preferences.continue')} onPress={onSubmit} />
        </ButtonRow>
      }
    >
      <SegmentedProgress segmentCount={FIT_STEPS.length} filledCount={stepIndex + 1} />
      <View style={styles.question}>
        <Heading variant={isCompact ? 'subheading' : 'heading'}>
          {t(`preferences.${step}.question`)}
        </Heading>
        <Text variant={isCompact ? 'caption' : 'body'} color="secondaryText">
          {t(`preferences.${step}.hint`)}
        </Text>
      </View>
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
