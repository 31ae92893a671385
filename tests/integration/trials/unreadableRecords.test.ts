import { screen } from '@testing-library/react-native';

import { buildChild } from '../../../dev/fixtures/children';
import { buildFoodTrial, buildLadderStep, buildTrialEntry } from '../../../dev/fixtures/trials';
import { renderApp, waitForIdleDatabase } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const LADDER = { id: 'ladder', childId: 'ada' };

test.each([
  ['foodTrial', [/^Food trials/]],
  ['trialEntry', [/^Food trials/, /^Milk ladder/]],
])(
  'a ladder’s %s with a newer schemaVersion is reported as missing',
  async (recordType, buttonNames) => {
    const services = await renderApp([
      buildChild('Ada'),
      buildFoodTrial(LADDER, 'Milk', { kind: 'ladder' }),
      buildLadderStep(LADDER, 0, 'Muffin', { id: 'step' }),
      buildTrialEntry(LADDER, '2020-03-01', { stepId: 'step', outcome: 'reaction' }),
    ]);
    await waitForIdleDatabase();
    const connection = await services.openSqlConnection();
    await connection.runStatement(
      "UPDATE records SET payload = json_set(payload, '$.schemaVersion', 99) WHERE record_type = ?",
      [recordType]
    );

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(await screen.findByText(/^Some records come from a newer Pipkin/)).toBeOnTheScreen();
  }
);
