import { type Token, tokenizeText } from './tokenize';
import type { Language } from '../localization/language';

/** The words in English food names for a typed word. Other languages put synonyms in the names. */
const ENGLISH_SYNONYMS = {
  aubergine: 'eggplant',
  beetroot: 'beets',
  biscuit: 'cookie',
  bolognese: 'meat',
  calamari: 'squid',
  clementine: 'mandarin',
  cocoa: 'chocolate',
  coke: 'cola',
  courgette: 'zucchini',
  crisps: 'chips',
  donut: 'doughnut',
  fish: 'salmon tuna cod trout mackerel sardines herring',
  garbanzo: 'chickpeas',
  grilled: 'roasted',
  jelly: 'jam',
  mince: 'patty',
  oats: 'oatmeal',
  omelette: 'omelet',
  porridge: 'oatmeal',
  prawn: 'shrimp',
  skimmed: 'skim',
  soda: 'cola',
  soya: 'soy',
  spaghetti: 'pasta',
  tangerine: 'mandarin',
  wholemeal: 'whole',
  yoghurt: 'yogurt',
};

function listEnglishStems(text: string): string[] {
  return tokenizeText(text, 'en').map(({ stem }) => stem);
}

const SYNONYM_STEMS_BY_STEM = new Map(
  Object.entries(ENGLISH_SYNONYMS).map(([word, synonyms]) => [
    listEnglishStems(word)[0],
    listEnglishStems(synonyms),
  ]),
);

export function listSynonymStems(term: Token, language: Language): readonly string[] {
  return language === 'en' ? (SYNONYM_STEMS_BY_STEM.get(term.stem) ?? []) : [];
}
