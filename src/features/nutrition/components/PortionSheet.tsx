import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSubmitOnce } from '@/components/ui/useSubmitOnce';
import { sumNutrients } from '@/domain/nutrition/nutrients';
import type { Nutrients } from '@/domain/records/customFood';
import { SERVING_OPTIONS } from '@/domain/records/mealEntry';
import { useFormatters } from '@/localization/useFormatters';

import { NutrientTotals } from './NutrientTotals';
import { type FoodText, formatPortion } from '../model/foodText';

type PortionSheetProps = PropsWithChildren<{
  foodText: FoodText;
  perServing: Nutrients;
  initialServings: number;
  onSave: (servings: number) => void;
  onDelete?: () => void;
  /** Also called after `onSave` and `onDelete`. */
  onClose: () => void;
}>;

export function PortionSheet({
  foodText,
  perServing,
  initialServings,
  onSave,
  onDelete,
  onClose,
  children,
}: PortionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [servings, setServings] = useState(initialServings);
  const submitOnce = useSubmitOnce(onClose);

  return (
    <Sheet
      title={foodText.name}
      onClose={onClose}
      footer={
        <ButtonRow>
          {onDelete && (
            <Button
              label={t('common.delete')}
              variant="destructive"
              onPress={() => submitOnce(onDelete)}
            />
          )}
          <Button label={t('common.save')} onPress={() => submitOnce(() => onSave(servings))} />
        </ButtonRow>
      }
    >
      <Text color="secondaryText">{formatPortion(foodText, perServing, 1, t)}</Text>
      <PickerField
        label={t('nutrition.portion.servings')}
        options={SERVING_OPTIONS.map((value) => ({ value, label: formatNumber(value, 1) }))}
        value={servings}
        onChange={setServings}
      />
      <Card variant="hero">
        <NutrientTotals totals={sumNutrients([{ ...perServing, servings }])} />
      </Card>
      {children}
    </Sheet>
  );
}
