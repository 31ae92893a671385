import { ClinicReportScreen } from '@/screens/diary/ClinicReportScreen';
import { DiaryScreen } from '@/screens/diary/DiaryScreen';
import { EditReactionScreen } from '@/screens/diary/EditReactionScreen';
import { ReactionScreen } from '@/screens/diary/ReactionScreen';

import { Stack } from './stack';

export const diaryScreens = (
  <Stack.Group>
    <Stack.Screen name='Diary' component={DiaryScreen} />
    <Stack.Screen name='Reaction' component={ReactionScreen} />
    <Stack.Screen name='EditReaction' component={EditReactionScreen} />
    <Stack.Screen name='ClinicReport' component={ClinicReportScreen} />
  </Stack.Group>
);
