/** Tests of the Node workspaces, whose ES module and WebAssembly dependencies Jest cannot load. */
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{schema,server,pack-builder,bench,dev/scripts,dev/sample-content,dev/pack-server}/**/*.test.{ts,mts}',
    ],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
