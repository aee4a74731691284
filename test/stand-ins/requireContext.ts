import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Stands in for Metro's `require.context` over every file below `directory`. */
export function createRequireContext<Module>(
  directory: string,
  loadModule: (absolutePath: string) => Module,
) {
  const resolve = (key: string) => path.resolve(directory, key);
  const keys = () =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => path.extname(filePath) !== '')
      .map((filePath) => `./${filePath.split(path.sep).join('/')}`);

  return Object.assign((key: string) => loadModule(resolve(key)), { id: directory, keys, resolve });
}
