import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

const EXPORT_DIRECTORY = 'dist/phone';

function readExportedJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

/** Returns the path of every bundled module, with `/` as the project root. */
function listBundledModules(platform: string): string[] {
  const bundlePath = readExportedJson('metadata.json').fileMetadata[platform].bundle;
  return readExportedJson(`${bundlePath}.map`).sources;
}

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  const modulePaths = listBundledModules(platform);

  test('holds nothing from dev/ or test/ but the no-op usage sink', () => {
    const toolingPaths = modulePaths.filter((modulePath) => /^\/(dev|test)\//.test(modulePath));

    expect(toolingPaths).toEqual(['/dev/noOpUsageSink.ts']);
  });

  test('holds the Expo adapters that the browser preview replaces', () => {
    expect(modulePaths).toContain('/src/services/files/expoFiles.ts');
    expect(modulePaths).toContain('/src/services/reminders/expoReminders.ts');
  });
});
