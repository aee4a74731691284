import { describe, expect, test } from 'vitest';

import { parseCustomFoodForm } from './customFoodForm';
import { MAX_FOOD_NAME_LENGTH, MAX_SERVING_LABEL_LENGTH } from '../records/customFood';

const VALID_VALUES = { name: 'Soup', servingLabel: '', kcal: '250', proteinG: '', fiberG: '' };

describe('parseCustomFoodForm', () => {
  test('requires only a name and calories', () => {
    expect(parseCustomFoodForm(VALID_VALUES)).toEqual({
      success: true,
      fields: { name: 'Soup', servingLabel: '', kcal: 250, proteinG: 0, fiberG: 0 },
    });
  });

  test.each([
    ['name', '  Soup ', 'Soup'],
    ['kcal', '0', 0],
    ['kcal', '1,200', 1200],
    ['kcal', '1.200', 1200],
    ['kcal', '2000', 2000],
    ['proteinG', '12,5', 12.5],
    ['proteinG', '200', 200],
    ['fiberG', '0.046', 0.046],
  ])('parses %s %j as %j', (field, input, expected) => {
    expect(parseCustomFoodForm({ ...VALID_VALUES, [field]: input })).toHaveProperty(
      ['fields', field],
      expected,
    );
  });

  test.each([
    ['name', 'empty', '  '],
    ['name', 'tooLong', 'a'.repeat(MAX_FOOD_NAME_LENGTH + 1)],
    ['servingLabel', 'tooLong', 'a'.repeat(MAX_SERVING_LABEL_LENGTH + 1)],
    ['kcal', 'empty', ''],
    ['kcal', 'outOfRange', '2001'],
    ['kcal', 'ambiguous', '2,500'],
    ['proteinG', 'outOfRange', '200.1'],
    ['fiberG', 'notANumber', '3x'],
  ])('reports %s as %s', (field, error, input) => {
    expect(parseCustomFoodForm({ ...VALID_VALUES, [field]: input })).toEqual({
      success: false,
      errors: { [field]: error },
    });
  });

  test('reports every invalid field at once', () => {
    const result = parseCustomFoodForm({ ...VALID_VALUES, name: '', fiberG: '-1' });
    expect(result).toEqual({ success: false, errors: { name: 'empty', fiberG: 'outOfRange' } });
  });
});
