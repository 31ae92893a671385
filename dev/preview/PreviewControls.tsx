import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Caption, Heading } from '@/components/atomic/AppText';
import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { Column } from '@/components/atomic/Layout';

import type { PreviewController } from './previewController';
import { SAMPLE_SITE_URL } from '../fixtures/recipePages';

export function PreviewControls({ controller }: { controller: PreviewController }): ReactNode {
  const { device, shareReceiver } = controller.services;
  const isOnline = useSyncExternalStore(
    listener => device.subscribe('isOnline', listener),
    () => device.getState().isOnline
  );
  const arePermissionsDenied = useSyncExternalStore(
    listener => device.subscribe('arePermissionsDenied', listener),
    () => device.getState().arePermissionsDenied
  );

  return (
    <Column gap='md' style={styles.controls}>
      <Heading variant='headlineSmall'>Pipkin preview</Heading>
      <Caption>The camera, network and cloud are simulated. Records stay in this browser.</Caption>
      <ActionButton
        label='Load sample family'
        onPress={() => void controller.loadDataSet('familyWithConflict')}
      />
      <ActionButton
        variant='outlined'
        label='Load with a duplicate child'
        onPress={() => void controller.loadDataSet('familyWithDuplicate')}
      />
      <ActionButton
        variant='outlined'
        label='Reset'
        onPress={() => void controller.loadDataSet('freshInstall')}
      />
      <ActionButton
        variant='outlined'
        label='Share a recipe link'
        onPress={() => shareReceiver.simulateShare(`${SAMPLE_SITE_URL}/lemon-cheesecake`)}
      />
      <ChoiceChip
        role='checkbox'
        icon='wifi-off'
        label='Go offline'
        isSelected={!isOnline}
        onPress={() => device.setState({ isOnline: !isOnline })}
      />
      <ChoiceChip
        role='checkbox'
        icon='cancel'
        label='Deny permissions'
        isSelected={arePermissionsDenied}
        onPress={() => device.setState({ arePermissionsDenied: !arePermissionsDenied })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { width: 240 },
});
