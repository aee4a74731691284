const NON_HERMES_APIS: [object, string[]][] = [
  [
    Intl,
    ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'],
  ],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [globalThis, ['crypto']],
];

for (const [owner, propertyNames] of NON_HERMES_APIS) {
  for (const propertyName of propertyNames) Reflect.deleteProperty(owner, propertyName);
}
