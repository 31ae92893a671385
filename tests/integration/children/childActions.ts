import { pressButton } from '../../support/userActions';

/** Deletes the selected child, starting from Home. */
export async function deleteChild(childName: string) {
  await pressButton(`Edit ${childName}`);
  await pressButton(`Delete ${childName}`);
  await pressButton('Delete');
}
