import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, after the first screen has rendered. */
export const appStarted = createAction('app/started');

/** Dispatched once, when the first screen's queries have settled. Work that can wait starts here. */
export const firstScreenLoaded = createAction('app/firstScreenLoaded');

export const appForegrounded = createAction('app/foregrounded');

export const connectionLost = createAction('app/connectionLost');

export const connectionRestored = createAction('app/connectionRestored');

export type ChangeOrigin = 'local' | 'cloud';

export const recordsChanged = createAction<{ recordTypes: string[]; origin: ChangeOrigin }>(
  'records/changed'
);

/** Dispatched when state other than records changes what a `ReminderSource` returns. */
export const remindersInvalidated = createAction('reminders/invalidated');
