import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { FIT_STEPS, type FitStep } from './fitSteps';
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
  const styles = useStyles();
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
      <View style={styles.progress}>
        {FIT_STEPS.map((key, index) => (
          <View key={key} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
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

const useStyles = createStylesHook((colors) => ({
  progress: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.hairline },
  reachedSegment: { backgroundColor: colors.accent },
  question: { gap: SPACING.xs, paddingVertical: SPACING.xs },
}));
