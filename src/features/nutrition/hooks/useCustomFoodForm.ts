import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { TextFieldProps } from '@/components/ui/TextField';
import {
  type CustomFoodField,
  type CustomFoodFormErrors,
  type CustomFoodFormResult,
  type CustomFoodFormValues,
  parseCustomFoodForm,
} from '@/domain/nutrition/customFoodForm';
import {
  type CustomFood,
  MAX_FOOD_NAME_LENGTH,
  MAX_SERVING_LABEL_LENGTH,
  NUTRIENT_RANGES,
} from '@/domain/records/customFood';
import type { Formatters } from '@/localization/formatters';
import { getNumberErrorMessage } from '@/localization/numberErrorMessage';
import { useFormatters } from '@/localization/useFormatters';

const MAX_FRACTION_DIGITS = 10;
const MAX_LENGTH_BY_FIELD = { name: MAX_FOOD_NAME_LENGTH, servingLabel: MAX_SERVING_LABEL_LENGTH };
const FIELD_ORDER: readonly CustomFoodField[] = [
  'name',
  'kcal',
  'proteinG',
  'fiberG',
  'servingLabel',
];

type CustomFoodForm = {
  isDirty: boolean;
  fieldProps: TextFieldProps[];
  /** Shows the errors, if any, and focuses the first invalid field. */
  validateFields(): CustomFoodFormResult;
};

function getErrorMessage(
  field: CustomFoodField,
  errors: CustomFoodFormErrors,
  t: TFunction,
): string | undefined {
  if (field === 'name' || field === 'servingLabel') {
    if (errors[field] === undefined) return undefined;
    return errors[field] === 'tooLong'
      ? t('common.textTooLong', { max: MAX_LENGTH_BY_FIELD[field] })
      : t('nutrition.customFood.errors.nameRequired');
  }
  const error = errors[field];
  return error && getNumberErrorMessage(error, NUTRIENT_RANGES[field], t);
}

function formatFormValues(
  food: CustomFood,
  { formatNumberInput }: Formatters,
): CustomFoodFormValues {
  return {
    name: food.name,
    // Exactly three decimal places would be parsed as thousands, so they get a trailing zero.
    kcal: formatNumberInput(food.kcal, MAX_FRACTION_DIGITS).replace(
      /[.,]\d{3}$/,
      (fraction) => `${fraction}0`,
    ),
    proteinG: formatNumberInput(food.proteinG, MAX_FRACTION_DIGITS),
    fiberG: formatNumberInput(food.fiberG, MAX_FRACTION_DIGITS),
    servingLabel: food.servingLabel,
  };
}

/** The form starts from `food` or, for a new food, from `initialName`. */
export function useCustomFoodForm(
  food: CustomFood | undefined,
  initialName: string,
): CustomFoodForm {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const initialValues = food
    ? formatFormValues(food, formatters)
    : { name: initialName, kcal: '', proteinG: '', fiberG: '', servingLabel: '' };
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<CustomFoodFormErrors>({});
  const inputsRef = useRef<Partial<Record<CustomFoodField, TextInput | null>>>({});

  function focusField(field: CustomFoodField | undefined): void {
    if (field) inputsRef.current[field]?.focus();
  }

  function getFieldProps(field: CustomFoodField): TextFieldProps {
    const nextField = FIELD_ORDER[FIELD_ORDER.indexOf(field) + 1];
    return {
      ref: (input) => {
        inputsRef.current[field] = input;
      },
      label: t(`nutrition.customFood.fields.${field}`),
      placeholder:
        field === 'servingLabel' ? t('nutrition.customFood.servingPlaceholder') : undefined,
      inputMode: field in NUTRIENT_RANGES ? 'decimal' : 'text',
      value: values[field],
      error: getErrorMessage(field, errors, t),
      returnKeyType: nextField ? 'next' : 'done',
      submitBehavior: nextField ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => focusField(nextField),
      onChangeText: (text) => {
        setValues((previousValues) => ({ ...previousValues, [field]: text }));
        setErrors((previousErrors) => ({ ...previousErrors, [field]: undefined }));
      },
    };
  }

  function validateFields(): CustomFoodFormResult {
    const result = parseCustomFoodForm(values);
    if (!result.success) {
      setErrors(result.errors);
      focusField(FIELD_ORDER.find((field) => result.errors[field]));
    }
    return result;
  }

  const isDirty = FIELD_ORDER.some((field) => values[field] !== initialValues[field]);
  return { isDirty, fieldProps: FIELD_ORDER.map(getFieldProps), validateFields };
}
