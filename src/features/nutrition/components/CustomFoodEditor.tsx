import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { StackScreen } from '@/components/navigation/StackScreen';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { useShowSnackbar } from '@/components/ui/SnackbarProvider';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { MealSlot } from '@/domain/nutrition/mealEntryDraft';
import type { CustomFood } from '@/domain/records/customFood';
import { useServices } from '@/services/useServices';
import { deleteCustomFood, saveCustomFood } from '@/state/customFoods';
import { useAppDispatch } from '@/state/hooks';
import { SPACING } from '@/theme/metrics';

import { LogPortionSheet } from './LogPortionSheet';
import { useCustomFoodForm } from '../hooks/useCustomFoodForm';

type CustomFoodEditorProps = {
  /** Undefined for a new food. */
  food: CustomFood | undefined;
  initialName: string;
  /** When set, saving continues to the portion sheet for this meal. */
  slot: MealSlot | undefined;
};

export function CustomFoodEditor({ food, initialName, slot }: CustomFoodEditorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { device } = useServices();
  const { isDirty, fieldProps, validateFields } = useCustomFoodForm(food, initialName);
  // A fixed id makes Save idempotent, so a double tap creates one food.
  const [foodId] = useState(() => food?.id ?? device.createId());
  const [savedFood, setSavedFood] = useState<CustomFood>();
  const [isFinished, setIsFinished] = useState(false);

  function saveFood(): void {
    const result = validateFields();
    if (!result.success) return;
    Keyboard.dismiss();
    const vegetarian = food?.vegetarian ?? false;
    setSavedFood(dispatch(saveCustomFood({ ...result.fields, id: foodId, vegetarian })));
    if (!slot) setIsFinished(true);
  }

  function deleteFood(deletedFood: CustomFood): void {
    dispatch(deleteCustomFood(deletedFood.id));
    showSnackbar({
      message: t('nutrition.deleted', { name: deletedFood.name }),
      onUndo: () => dispatch(saveCustomFood(deletedFood)),
    });
    setIsFinished(true);
  }

  return (
    <StackScreen
      title={t('nutrition.customFood.title')}
      footer={<Button label={t('common.save')} onPress={saveFood} />}
    >
      <Text color="secondaryText">
        {t(food ? 'nutrition.customFood.editHint' : 'nutrition.customFood.createHint')}
      </Text>
      {fieldProps.map((props) => (
        <TextField key={props.label} {...props} />
      ))}
      {food && (
        <Button
          label={t('nutrition.customFood.delete')}
          variant="destructive"
          onPress={() => deleteFood(food)}
          style={styles.deleteButton}
        />
      )}
      {slot && savedFood && !isFinished && (
        <LogPortionSheet
          portion={{ food: savedFood, servings: 1 }}
          slot={slot}
          onClose={() => setIsFinished(true)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !savedFood} isFinished={isFinished} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: SPACING.md },
});
