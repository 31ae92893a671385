import { BackupScreen } from '@/screens/sync/BackupScreen';
import { ConflictsScreen } from '@/screens/sync/ConflictsScreen';
import { RestoreScreen } from '@/screens/sync/RestoreScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';

import { Stack } from './stack';

export const syncScreens = (
  <Stack.Group>
    <Stack.Screen name='Sync' component={SyncScreen} />
    <Stack.Screen name='Backup' component={BackupScreen} />
    <Stack.Screen name='Restore' component={RestoreScreen} />
    <Stack.Screen name='Conflicts' component={ConflictsScreen} />
  </Stack.Group>
);
