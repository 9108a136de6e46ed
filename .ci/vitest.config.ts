import config from '../vitest.config.ts';

export default { test: { ...config.test, include: ['.ci/*.test.ts'], hookTimeout: 600_000 } };
