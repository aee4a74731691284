import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  convertToFeetAndInches,
  HEIGHT_FRACTION_DIGITS,
  parseImperialHeight,
  parseMetricHeight,
} from '@/domain/body/heightUnits';
import { HEIGHT_CM_RANGE, type UnitSystem } from '@/domain/records/profile';
import type { Formatters } from '@/localization/formatters';
import { useFormatters } from '@/localization/useFormatters';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';
import { SPACING } from '@/theme/metrics';

import { useMeasureFormatters } from '../formatters/useMeasureFormatters';
import { Button } from '../ui/Button';
import { ErrorMessage } from '../ui/ErrorMessage';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

type HeightField = 'centimeters' | 'feet' | 'inches';
type HeightFormValues = Record<HeightField, string>;

const FIELDS_BY_UNITS: Record<UnitSystem, readonly HeightField[]> = {
  metric: ['centimeters'],
  imperial: ['feet', 'inches'],
};

function formatFormValues(
  heightCm: number | null,
  { formatNumberInput }: Formatters,
): HeightFormValues {
  if (heightCm === null) return { centimeters: '', feet: '', inches: '' };
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return {
    centimeters: formatNumberInput(heightCm, HEIGHT_FRACTION_DIGITS),
    feet: formatNumberInput(feet),
    inches: formatNumberInput(inches, HEIGHT_FRACTION_DIGITS),
  };
}

export function HeightSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useMeasureFormatters();
  const dispatch = useAppDispatch();
  const { heightCm, units } = useAppSelector(selectProfile);
  const initialValues = formatFormValues(heightCm, useFormatters());
  const [values, setValues] = useState(initialValues);
  const [isInvalid, setIsInvalid] = useState(false);
  const fields = FIELDS_BY_UNITS[units];
  const isDirty = fields.some((field) => values[field] !== initialValues[field]);

  function saveHeight(nextHeightCm: number | null): void {
    dispatch(updateProfile({ heightCm: nextHeightCm }));
    onClose();
  }

  function submitForm(): void {
    const parsedHeightCm =
      units === 'metric'
        ? parseMetricHeight(values.centimeters)
        : parseImperialHeight(values.feet, values.inches);
    if (parsedHeightCm === null) {
      setIsInvalid(true);
    } else {
      // The initial text is rounded, so an unedited form keeps the stored value.
      saveHeight(isDirty ? parsedHeightCm : heightCm);
    }
  }

  return (
    <Sheet
      title={t('measures.height.title')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <View>
        <View style={styles.fields}>
          {fields.map((field, index) => (
            <View key={field} style={styles.field}>
              <TextField
                label={t(`measures.height.fields.${field}`)}
                autoFocus={index === 0}
                inputMode={field === 'feet' ? 'numeric' : 'decimal'}
                invalid={isInvalid}
                selectTextOnFocus
                value={values[field]}
                onChangeText={(text) => {
                  setValues({ ...values, [field]: text });
                  setIsInvalid(false);
                }}
                onSubmitEditing={index === fields.length - 1 ? submitForm : undefined}
              />
            </View>
          ))}
        </View>
        {isInvalid && (
          <ErrorMessage
            message={t(`measures.height.errors.${units}`, {
              min: formatHeight(HEIGHT_CM_RANGE.min),
              max: formatHeight(HEIGHT_CM_RANGE.max),
            })}
          />
        )}
      </View>
      <Text variant="caption" color="secondaryText">
        {t('measures.height.hint')}
      </Text>
      {heightCm !== null && (
        <Button
          label={t('measures.height.remove')}
          variant="secondary"
          onPress={() => saveHeight(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
