import { pressButton } from '../../support/userActions';

/** Deletes the selected child, starting from Home. */
export async function deleteChild(childName: string) {
  await pressButton(`Edit ${childName}`);
  await pressButton(`Delete ${childName}`);
  await pressButton('Delete');
}

/** Erases the item of Recently deleted with `title`, starting from Home. */
export async function eraseDeletedItem(title: string) {
  await pressButton('Settings');
  await pressButton(/^Recently deleted/);
  await pressButton(`Erase now: ${title}`);
  await pressButton('Erase');
}
