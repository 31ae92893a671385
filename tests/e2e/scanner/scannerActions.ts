import type { AppDriver } from '../support/appDriver';

/** Opens the scanner from Home, requests the camera, and presses each of `buttonNames`. */
export async function openScanner(app: AppDriver, ...buttonNames: string[]) {
  for (const name of [/^Scan a label/, 'Use the camera', ...buttonNames]) {
    await app.pressButton(name);
  }
}
