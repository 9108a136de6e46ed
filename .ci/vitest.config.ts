import config from '../vitest.config';

export default { test: { ...config.test, include: ['.ci/*.test.ts'], hookTimeout: 600_000 } };
