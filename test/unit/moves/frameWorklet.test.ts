import { createRequire } from 'node:module';
import path from 'node:path';
import vm from 'node:vm';

import { expect, test } from 'vitest';

import { listMoves } from '@/data/moves/catalog';
import { createLoopSchedule, createMoveSchedule } from '@/domain/movement/moveSchedule';
import { TEACHER_VIEWS } from '@/domain/records/profile';
import { drawFrame } from '@/figure/drawFrame';
import { createAnimatedScene } from '@/figure/scene';

const babel = createRequire(import.meta.url)('@babel/core');
const moduleCache = new Map<string, Record<string, unknown>>();

/** Loads a source file as Metro compiles it for a phone, worklets plugin included. */
function loadNativeModule(filePath: string) {
  const cached = moduleCache.get(filePath);
  if (cached) return cached;
  const { code } = babel.transformFileSync(filePath, {
    caller: { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes' },
  });
  const exports: Record<string, unknown> = {};
  moduleCache.set(filePath, exports);
  vm.compileFunction(code, ['exports', 'require'])(exports, (specifier: string) => {
    if (specifier.startsWith('@/'))
      return loadNativeModule(path.resolve('src', `${specifier.slice(2)}.ts`));
    if (specifier.startsWith('.'))
      return loadNativeModule(path.resolve(path.dirname(filePath), `${specifier}.ts`));
    return createRequire(filePath)(specifier);
  });
  return exports;
}

/** Copies a value as the UI runtime receives it: a worklet is only its source and its closure. */
function copyToUiRuntime(value: any, context: vm.Context, name: string): any {
  if (typeof value === 'function') {
    if (!value.__workletHash) throw new Error(`${name} is captured but is not a worklet.`);
    const closure = copyToUiRuntime(value.__closure, context, name);
    return vm.runInContext(`(${value.__initData.code})`, context).bind({ __closure: closure });
  }
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value))
    return Object.freeze(value.map((item) => copyToUiRuntime(item, context, name)));
  const entries = Object.entries(value).map(([key, item]) => [
    key,
    copyToUiRuntime(item, context, key),
  ]);
  return Object.freeze(Object.fromEntries(entries));
}

test('draws the same frames when compiled as a native worklet with only its closure', () => {
  const context = vm.createContext();
  const compiled = loadNativeModule(path.resolve('src/figure/drawFrame.ts')).drawFrame;
  const drawFrameOnUiRuntime = copyToUiRuntime(compiled, context, 'drawFrame');

  for (const { id, timing, versions, defaultSec } of listMoves()) {
    for (const view of TEACHER_VIEWS) {
      const { motion, stage } = createAnimatedScene(versions.standard.choreography, timing, view);
      for (const schedule of [
        createMoveSchedule(timing, defaultSec, 'normal'),
        createLoopSchedule(timing, 'right'),
      ]) {
        const captured = copyToUiRuntime([motion, stage.camera, schedule], context, id);
        for (const elapsedSec of [0, 1.3, 5.7, 9.1, defaultSec]) {
          const expected = drawFrame(motion, stage.camera, schedule, elapsedSec);
          expect(drawFrameOnUiRuntime(...captured, elapsedSec), `${id} at ${elapsedSec} s`).toEqual(
            expected,
          );
        }
      }
    }
  }
});
