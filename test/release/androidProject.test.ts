import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { findLanguage, LANGUAGES } from '@/domain/localization/language';

import { runExpoCli } from './expoCli';

// Introspection skips plugins that write files, so these tests generate the project's sources.
describe('the generated Android project', () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'quiet-crane-'));

  function readSourceFile(relativePath: string) {
    return readFileSync(path.join(projectDirectory, 'android/app/src', relativePath), 'utf8');
  }

  beforeAll(() => {
    for (const entry of ['app.json', 'assets', 'package.json', 'plugins']) {
      cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
    }
    symlinkSync(
      path.resolve('node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    );
    runExpoCli(['prebuild', '--platform', 'android', '--no-install'], projectDirectory);
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test.each(['debug', 'debugOptimized'])('keeps INTERNET in a %s build', (buildType) => {
    expect(readSourceFile(`${buildType}/AndroidManifest.xml`)).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>',
    );
  });

  test('declares every shipped language', () => {
    const localeConfig = readSourceFile('main/res/xml/locales_config.xml');
    const languageTags = localeConfig.match(/(?<=<locale android:name=")[^"]+/g);

    expect(languageTags?.map(findLanguage)).toEqual(LANGUAGES);
  });
});
