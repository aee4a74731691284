import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createSearchIndex } from './searchIndex';
import { type Language, LANGUAGES } from '../localization/language';

function searchNames(names: string[], query: string, language: Language = 'en') {
  return createSearchIndex(names, (name) => name, language).search(query);
}

describe('matching', () => {
  test.each([
    ['fr', 'the', 'Thé'],
    ['fr', 'CREME', 'Crème'],
    ['fr', 'oeuf', 'Œuf'],
    ['de', 'weissbrot', 'Weißbrot'],
    ['de', 'kaese', 'Käse'],
    ['ru', 'мед', 'Мёд'],
    ['en', 'ｅｇｇ', 'Egg'],
    ['ja', 'ばなな', 'バナナ'],
    ['ja', 'ﾘﾝｺﾞ', 'りんご'],
  ] as const)('ignores case, accents and script in %s: %s finds %s', (language, query, name) => {
    expect(searchNames(['Kiwi', name], query, language)).toEqual([name]);
  });

  test.each([
    ['en', 'eggs', 'Egg'],
    ['en', 'strawberry', 'Strawberries'],
    ['en', 'tomatoes', 'Tomato'],
    ['en', 'loaves', 'Meat loaf'],
    ['es', 'nuez', 'Nueces'],
    ['es', 'huevos fritos', 'Huevo frito'],
    ['fr', 'gâteaux', 'Gâteau'],
    ['de', 'Eier', 'Ei'],
    ['de', 'Äpfel', 'Apfel'],
    ['de', 'Kartoffeln', 'Kartoffelsalat'],
    ['it', 'uova', 'Uovo'],
    ['it', 'pesche', 'Pesca'],
    ['pt', 'pães', 'Pão'],
    ['pt', 'feijões', 'Feijão'],
    ['ru', 'яйца', 'Яйцо'],
    ['ru', 'огурцы', 'Огурец'],
    ['ru', 'курица', 'Суп с курицей'],
    ['ko', '사과들', '사과'],
  ] as const)('ignores inflection in %s: %s finds %s', (language, query, name) => {
    expect(searchNames(['Kiwi', name], query, language)).toEqual([name]);
  });

  test.each([
    ['en', 'brown rice', 'Rice, brown'],
    ['en', 'peanutbutter', 'Peanut butter'],
    ['en', 'shepherds pie', 'Shepherd’s pie'],
    ['zh', '煮鸡蛋', '鸡蛋（水煮）'],
    ['ja', 'ゆで卵', '卵（ゆで）'],
    ['ko', '삶은달걀', '삶은 달걀'],
    ['ko', '달걀 삶은', '삶은 달걀'],
  ] as const)('ignores word order and spacing in %s: %s finds %s', (language, query, name) => {
    expect(searchNames(['Kiwi', name], query, language)).toEqual([name]);
  });

  test.each([
    ['es', 'pechuga de pollo', 'Pollo, pechuga'],
    ['fr', 'côte d’agneau', 'Agneau, côte'],
    ['it', 'petto di pollo', 'Pollo, petto'],
    ['pt', 'peito de frango', 'Frango, peito'],
  ] as const)(
    'ignores a preposition between two words in %s: %s finds %s',
    (language, query, name) => {
      expect(searchNames(['Kiwi', name], query, language)).toEqual([name]);
    },
  );

  test('matches a final preposition as the prefix of a word', () => {
    const names = ['Leche, entera', 'Leche, descremada'];
    expect(searchNames(names, 'leche de', 'es')).toEqual(['Leche, descremada']);
  });

  test('matches a Korean syllable that is still being composed', () => {
    expect(searchNames(['김밥', '김치'], '김ㅊ', 'ko')).toEqual(['김치']);
  });

  test('distinguishes voiced from unvoiced kana', () => {
    expect(searchNames(['ごはん', 'パン'], 'ぱん', 'ja')).toEqual(['パン']);
  });

  test('requires every word of the query when a name has them all', () => {
    const names = ['Rice, white', 'Brown sugar', 'Rice, brown'];
    expect(searchNames(names, 'brown rice')).toEqual(['Rice, brown']);
  });

  test('falls back to the items that the query names, closest first', () => {
    const names = ['Egg, fried', 'Egg roll', 'Potato, boiled', 'Egg, boiled'];
    expect(searchNames(names, 'hard boiled egg')).toEqual(['Egg, boiled', 'Egg, fried']);
  });

  test.each([
    ['en', 'brocoli', 'Broccoli'],
    ['en', 'bannana', 'Banana'],
    ['en', 'avacados', 'Avocado'],
    ['en', 'blueberrys', 'Blueberries'],
    ['de', 'Jogurt', 'Joghurt'],
  ] as const)('tolerates one wrong letter in %s: %s finds %s', (language, query, name) => {
    expect(searchNames(['Kiwi', name], query, language)).toEqual([name]);
  });

  test('does not correct a word that matches as typed', () => {
    expect(searchNames(['Toast', 'Roast beef'], 'toast')).toEqual(['Toast']);
  });

  test('matches a synonym only as a whole word', () => {
    expect(searchNames(['Chocolate', 'Cola'], 'soda')).toEqual(['Cola']);
  });

  test('treats regular expression syntax as text', () => {
    expect(searchNames(['Egg', 'Vitamin C+'], 'c+')).toEqual(['Vitamin C+']);
  });

  test('returns every item in its original order for a blank query', () => {
    expect(searchNames(['Pear', 'Apple'], '  ')).toEqual(['Pear', 'Apple']);
  });

  test('finds any item by its own name', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }),
        fc.constantFrom(...LANGUAGES),
        (name, language) => {
          expect(searchNames([name], name, language)).toEqual([name]);
        },
      ),
    );
  });
});

describe('ranking', () => {
  test('ranks a whole word before a prefix, and a prefix before a substring', () => {
    const names = ['Veggie burger', 'Eggplant', 'Egg'];
    expect(searchNames(names, 'egg')).toEqual(['Egg', 'Eggplant', 'Veggie burger']);
  });

  test.each([
    ['en', 'milk', 'Milk, whole', 'Milk chocolate'],
    ['en', 'eggs', 'Egg, boiled', 'Eggs Benedict'],
    ['en', 'ban', 'Banana', 'Banana bread'],
    ['zh', '蛋', '鸡蛋', '蛋糕'],
    ['ko', '우유', '저지방우유', '우유식빵'],
  ] as const)(
    'ranks the plain item first in %s: %s gives %s before %s',
    (language, query, plain, dish) => {
      expect(searchNames([dish, plain], query, language)).toEqual([plain, dish]);
    },
  );

  test('keeps the original order of equally ranked items', () => {
    const names = ['Chicken breast', 'Chicken soup'];
    expect(searchNames(names, 'chicken')).toEqual(names);
  });
});
