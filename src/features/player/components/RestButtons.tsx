import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

import { usePlayer } from '../hooks/usePlayer';
import { usePlayerLayout } from '../hooks/usePlayerLayout';

export function RestButtons(): ReactElement {
  const { t } = useTranslation();
  const player = usePlayer();
  const { isMinimal } = usePlayerLayout();
  const style = [styles.button, isMinimal && styles.smallButton];
  return (
    <ButtonRow>
      <Button
        label={t('player.extendRest')}
        variant="secondary"
        style={style}
        onPress={() => player.sendCommand('extendRest')}
      />
      <Button
        label={t('player.beginNow')}
        variant="secondary"
        style={style}
        onPress={() => player.sendCommand('endRest')}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.xs },
  smallButton: { minHeight: MIN_TARGET_SIZE },
});
