import * as v from 'valibot';

import type { Nutrient } from './nutrients';
import { type NumberParseError, parseDecimal } from '../numbers/parseNumber';
import { type CustomFood, CustomFoodSchema, NUTRIENT_RANGES } from '../records/customFood';

type TextFieldName = 'name' | 'servingLabel';

export type CustomFoodField = TextFieldName | Nutrient;

export type CustomFoodFormValues = Record<CustomFoodField, string>;

export type CustomFoodFormErrors = Partial<
  Record<TextFieldName, 'empty' | 'tooLong'> & Record<Nutrient, NumberParseError>
>;

export type CustomFoodFormResult =
  | { success: true; fields: Pick<CustomFood, CustomFoodField> }
  | { success: false; errors: CustomFoodFormErrors };

/** Only `name` and `kcal` are required. A blank `proteinG` or `fiberG` is 0. */
export function parseCustomFoodForm(values: CustomFoodFormValues): CustomFoodFormResult {
  const errors: CustomFoodFormErrors = {};

  function parseText(field: TextFieldName): string {
    const text = values[field].trim();
    if (!v.is(CustomFoodSchema.entries[field], text)) errors[field] = text ? 'tooLong' : 'empty';
    return text;
  }

  function parseNutrient(field: Nutrient): number {
    const result = parseDecimal(values[field], NUTRIENT_RANGES[field]);
    if (result.success) return result.value;
    if (result.error !== 'empty' || field === 'kcal') errors[field] = result.error;
    return 0;
  }

  const fields = {
    name: parseText('name'),
    servingLabel: parseText('servingLabel'),
    kcal: parseNutrient('kcal'),
    proteinG: parseNutrient('proteinG'),
    fiberG: parseNutrient('fiberG'),
  };
  return Object.keys(errors).length === 0 ? { success: true, fields } : { success: false, errors };
}
