import { defineConfig } from 'vitest/config';

import unitConfig from '../../vitest.config.mts';

export default defineConfig({
  resolve: unitConfig.resolve,
  test: { include: ['test/release/*.test.ts'], hookTimeout: 180_000 },
});
