import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

export async function pressButton(name: Name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectRadio(name: Name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(name: Name) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function fillField(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The inputs of the fake picker have no accessible names, so they are filled in order. */
async function fillPicker(label: Name, values: string[]) {
  await pressButton(label);
  const [modal] = screen.container.queryAll(element => element.type === 'Modal');
  const inputs = modal!.queryAll(element => element.type === 'TextInput');
  const typeButton = screen.queryByRole('button', { name: 'Type in date' });
  if (typeButton) {
    await fireEvent.press(typeButton);
  }
  for (const [index, value] of values.entries()) {
    await fireEvent.changeText(inputs[index]!, value);
  }
  await pressButton('Done');
}

/** `date` is DD/MM/YYYY. */
export function pickDate(label: Name, date: string) {
  return fillPicker(label, [date]);
}

/** `time` is HH:mm. */
export function pickTime(label: Name, time: string) {
  return fillPicker(label, time.split(':'));
}
