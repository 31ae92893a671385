import { BarcodeEntryScreen } from '@/screens/scanner/BarcodeEntryScreen';
import { PackLabelScreen } from '@/screens/scanner/PackLabelScreen';
import { ScanHistoryScreen } from '@/screens/scanner/ScanHistoryScreen';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';
import { ScanResultScreen } from '@/screens/scanner/ScanResultScreen';

import { Stack } from './stack';

export const scannerScreens = (
  <Stack.Group>
    <Stack.Screen name='Scanner' component={ScannerScreen} />
    <Stack.Screen name='BarcodeEntry' component={BarcodeEntryScreen} />
    <Stack.Screen name='PackLabel' component={PackLabelScreen} />
    <Stack.Screen name='ScanResult' component={ScanResultScreen} />
    <Stack.Screen name='ScanHistory' component={ScanHistoryScreen} />
  </Stack.Group>
);
