import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { createClipboard } from '@/adapters/core/clipboard';
import { openSqliteConnection } from '@/adapters/core/sqliteConnection';

import { createFakeServices, type FakeServices } from './fakes';
import { createFakeDevice } from './fakes/fakeDevice';
import { Preview } from './preview/Preview';
import { createPreviewController, type PreviewController } from './preview/previewController';

declare global {
  /** The handle through which browser tests load data and inspect the fakes. */
  var pipkinPreview: PreviewController;
}

function createServices(storage: 'persistent' | 'memory'): FakeServices {
  const services = createFakeServices(createFakeDevice(), databaseName =>
    openSqliteConnection(storage === 'memory' ? ':memory:' : databaseName)
  );
  services.clipboard = createClipboard();
  services.logger.logError = (operation, error) => console.warn(`${operation} failed`, error);
  return services;
}

const controller = createPreviewController(createServices);
globalThis.pipkinPreview = controller;

registerRootComponent(() => <Preview controller={controller} />);
