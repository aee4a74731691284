import ts from 'typescript';
import { expect, test } from 'vitest';

import { PLURAL_SUFFIX_PATTERN, readTextByKey } from './translations';

/** Every value that a string or template expression in src can have, by the type checker. */
function collectStringValues() {
  const { config } = ts.readConfigFile('tsconfig.source.json', ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include: ['src'] },
    ts.sys,
    process.cwd(),
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const values = new Set<string>();

  function visitNode(node: ts.Node) {
    if (ts.isStringLiteralLike(node)) values.add(node.text);
    if (ts.isTemplateExpression(node)) {
      const type = checker.getTypeAtLocation(node);
      for (const member of type.isUnion() ? type.types : [type]) {
        if (member.isStringLiteral()) values.add(member.value);
      }
    }
    node.forEachChild(visitNode);
  }

  program
    .getSourceFiles()
    .filter(({ fileName }) => !/\/(node_modules|locales)\//.test(fileName))
    .forEach(visitNode);
  return values;
}

test('the app can reach every key', { timeout: 300_000 }, () => {
  const values = collectStringValues();

  const unusedKeys = [...readTextByKey('en').keys()]
    // An array is read whole, through its own key.
    .map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '').replace(/\.\d+(\..*)?$/, ''))
    .filter((key) => !values.has(key));

  expect(unusedKeys).toEqual([]);
});
