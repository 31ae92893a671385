import '@/translations/i18n';

import { act, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { NativeDateTimePicker } from '@/adapters/core/NativeDateTimePicker';
import { ServicesContext } from '@/hooks/useServices';
import { lightTheme } from '@/styles/theme';

import { createNativeError, describePlatform, installTurboModule } from './nativeModules';
import { pressButton } from '../../support/userActions';

const MODES = ['date', 'time'] as const;
const INITIAL_VALUE = new Date(2026, 4, 1, 8, 5);
const SELECTED_VALUE = new Date(2027, 0, 31, 19, 30);

const onConfirm = jest.fn();
const onDismiss = jest.fn();

function createPicker(mode: 'date' | 'time') {
  return (
    <NativeDateTimePicker
      mode={mode}
      title='Expiry date'
      initialValue={new Date(INITIAL_VALUE)}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

describePlatform('ios', () => {
  function renderPicker(mode: 'date' | 'time' = 'date') {
    const deviceInfo = { languageTag: 'en-GB-u-ca-buddhist', uses24HourClock: true };
    return render(
      <ServicesContext value={{ deviceInfo }}>
        <PaperProvider theme={lightTheme}>{createPicker(mode)}</PaperProvider>
      </ServicesContext>
    );
  }

  function getSpinnerProps() {
    return screen.container.queryAll(({ type }) => type === 'RNDateTimePicker')[0]!.props;
  }

  function selectValue() {
    const nativeEvent = { timestamp: SELECTED_VALUE.getTime(), utcOffset: 0 };
    return act(async () => getSpinnerProps().onChange({ nativeEvent }));
  }

  test.each(MODES)('shows a %s spinner at the initial value', async mode => {
    await renderPicker(mode);

    expect(getSpinnerProps()).toMatchObject({
      mode,
      displayIOS: 'spinner',
      date: INITIAL_VALUE.getTime(),
    });
  });

  test('shows the Gregorian date of the selection on a device with another calendar', async () => {
    await renderPicker();

    await selectValue();

    expect(screen.getByText('31 Jan 2027')).toBeOnTheScreen();
  });

  test('Done confirms the initial value when the spinner has not moved', async () => {
    await renderPicker();

    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[INITIAL_VALUE]]);
  });

  test('Done confirms the selected value', async () => {
    await renderPicker();
    await selectValue();

    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
  });

  test('Cancel discards the selected value', async () => {
    await renderPicker();
    await selectValue();

    await pressButton('Cancel');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  function installDialogModule(name: string) {
    return installTurboModule(name, { open: jest.fn(), dismiss: jest.fn(async () => true) });
  }

  describe.each([
    { mode: 'date', action: 'dateSetAction', dialog: installDialogModule('RNCDatePicker') },
    { mode: 'time', action: 'timeSetAction', dialog: installDialogModule('RNCTimePicker') },
  ] as const)('the $mode dialog', ({ mode, action, dialog }) => {
    beforeEach(() => {
      dialog.open.mockReturnValue(new Promise(() => undefined));
    });

    test('opens at the initial value', async () => {
      await render(createPicker(mode));

      expect(dialog.open.mock.lastCall[0].value).toBe(INITIAL_VALUE.getTime());
    });

    test('is not reopened by a second render', async () => {
      await render(createPicker(mode));

      await screen.rerender(createPicker(mode));

      expect(dialog.open).toHaveBeenCalledTimes(1);
    });

    test('confirms the selected value', async () => {
      dialog.open.mockResolvedValue({ action, timestamp: SELECTED_VALUE.getTime(), utcOffset: 0 });

      await render(createPicker(mode));

      expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
    });

    test('reports a cancellation', async () => {
      dialog.open.mockResolvedValue({ action: 'dismissedAction' });

      await render(createPicker(mode));

      expect(onDismiss).toHaveBeenCalledTimes(1);
      expect(onConfirm).not.toHaveBeenCalled();
    });

    test('reports a failure to open as a dismissal, so that it can be opened again', async () => {
      dialog.open.mockRejectedValue(createNativeError('E_NO_ACTIVITY'));

      await render(createPicker(mode));

      expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test('closes when its screen unmounts', async () => {
      await render(createPicker(mode));

      await screen.unmount();

      expect(dialog.dismiss).toHaveBeenCalledTimes(1);
    });
  });
});
