import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { include: ['test/storage/*.test.ts'], testTimeout: 60_000 } });
