import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { QueryScreen } from '@/components/templates/QueryScreen';

test('keeps a draft mounted when a refetch fails', async () => {
  const result = { data: 'Draft', isError: true, refetch: jest.fn() };

  await render(
    <QueryScreen title='Editor' result={result} hasDraft>
      {text => <Text>{text}</Text>}
    </QueryScreen>
  );

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});
