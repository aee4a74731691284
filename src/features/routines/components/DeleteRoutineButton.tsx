import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { SPACING } from '@/theme/metrics';

export function DeleteRoutineButton({ onDelete }: { onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      icon={Trash}
      label={t('routines.delete.action')}
      variant="destructive"
      dialogText={{
        title: t('routines.delete.title'),
        message: t('routines.delete.message'),
        confirmLabel: t('common.delete'),
      }}
      onConfirm={onDelete}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.xl },
});
