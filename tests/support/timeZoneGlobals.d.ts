/** Defined in test files whose `@jest-environment` is `timeZoneEnvironment.js`. */
declare function setTimeZone(timeZone: string): void;
