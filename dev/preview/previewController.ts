import { navigationRef } from '@/navigation/stack';
import type { Unsubscribe } from '@/services/core';

import type { FakeServices } from '../fakes';
import { createLargeFamily, createSampleChildren } from '../fixtures/children';
import type { SampleData } from '../fixtures/sampleData';
import { createSampleFamily } from '../fixtures/sampleFamily';
import {
  createDuplicateChild,
  createSampleConflict,
  createSampleDeletions,
} from '../fixtures/sync';
import { clearStorage, seedStorage } from '../storage';
import { installClickSuppression } from './clickSuppression';
import { createFontScaleSetter } from './fontScale';

function createFamilyWithDeletions(now: Date): SampleData[] {
  return [...createSampleFamily(now), createSampleDeletions()];
}

const DATA_SETS = {
  freshInstall: () => [],
  childrenOnly: now => [createSampleChildren(now)],
  sampleFamily: createFamilyWithDeletions,
  familyWithConflict: now => [...createFamilyWithDeletions(now), createSampleConflict()],
  familyWithDuplicate: now => [...createFamilyWithDeletions(now), createDuplicateChild()],
  largeFamily: now => [...createSampleFamily(now), createLargeFamily()],
} satisfies Record<string, (now: Date) => SampleData[]>;

export type DataSet = keyof typeof DATA_SETS | SampleData;

/** Drives the preview for its on-screen controls and for browser tests. */
export interface PreviewController {
  services: FakeServices;
  getNavigation(): typeof navigationRef;
  setFontScale(fontScale: number): void;
  isLastClickSuppressed(): boolean;
  isAppMounted(): boolean;
  subscribe(listener: () => void): Unsubscribe;
  restartApp(): Promise<void>;
  /** Unmounts the app and replaces `services` with those of a new device that stores nothing. */
  switchToTemporaryDevice(): void;
  /** Unmounts the app, replaces all stored data with `dataSet`, and mounts the app again. */
  loadDataSet(dataSet: DataSet): Promise<void>;
}

export function createPreviewController(
  createServices: (storage: 'persistent' | 'memory') => FakeServices
): PreviewController {
  const setFontScale = createFontScaleSetter();
  const listeners = new Set<() => void>();
  let services = createServices('persistent');
  let isAppMounted = true;

  function setAppMounted(isMounted: boolean): void {
    isAppMounted = isMounted;
    listeners.forEach(listener => listener());
  }

  return {
    get services() {
      return services;
    },
    setFontScale,
    getNavigation: () => navigationRef,
    isLastClickSuppressed: installClickSuppression(),
    isAppMounted: () => isAppMounted,
    subscribe: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    restartApp: async () => {
      setAppMounted(false);
      // React would batch two synchronous updates, and keep the app mounted.
      await new Promise(resolve => setTimeout(resolve));
      setAppMounted(true);
    },
    switchToTemporaryDevice: () => {
      setAppMounted(false);
      setFontScale(1);
      services = createServices('memory');
    },
    loadDataSet: async dataSet => {
      const samples =
        typeof dataSet === 'string' ? DATA_SETS[dataSet](services.clock.getNow()) : [dataSet];
      setAppMounted(false);
      await clearStorage(services);
      if (samples.length > 0) {
        await seedStorage(services, samples);
      }
      setAppMounted(true);
    },
  };
}
