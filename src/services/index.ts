import type { CoreServices } from './core';

/** Everything outside the JavaScript runtime. An entry point passes one implementation to `App`. */
export type Services = CoreServices;
