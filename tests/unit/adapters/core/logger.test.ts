import { createLogger } from '@/adapters/core/logger';

function captureLog(error: unknown, { isDevelopment }: { isDevelopment: boolean }) {
  Object.assign(globalThis, { __DEV__: isDevelopment });
  const consoleLog = jest.spyOn(console, 'log').mockImplementation();
  createLogger().logError('saveRecipe', error);
  return consoleLog.mock.calls.flat().join('\n');
}

afterEach(() => jest.restoreAllMocks());

describe('a release build', () => {
  test('logs only the operation name and the error type', () => {
    const output = captureLog(new TypeError('name=Ada'), { isDevelopment: false });

    expect(output).toMatch(/saveRecipe failed: TypeError\s*$/);
  });

  test('logs only the type of a thrown string', () => {
    const output = captureLog('name=Ada', { isDevelopment: false });

    expect(output).toMatch(/saveRecipe failed: string\s*$/);
  });
});

describe('a development build', () => {
  test('logs the message and the stack', () => {
    const output = captureLog(new TypeError('name=Ada'), { isDevelopment: true });

    expect(output).toMatch(/saveRecipe failed: TypeError: name=Ada\n\s+at .*logger\.test\.ts/);
  });

  test('logs a message that the stack omits', () => {
    const error = Object.assign(new Error('disk full'), { stack: 'at runAsync' });

    expect(captureLog(error, { isDevelopment: true })).toContain('Error: disk full\nat runAsync');
  });
});
