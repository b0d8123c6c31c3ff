import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export async function openAdminHome(phone: Phone): Promise<void> {
  await phone.tap('Staff', 'tab');
  await phone.tap(/^Manage the club/);
}

export async function fillFields(
  phone: Phone,
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await phone.type(label, text);
}

/** Fills an open editor, saves it and waits until it has closed. */
export async function saveEditor(
  phone: Phone,
  textsByLabel: Record<string, string> = {},
  saveLabel = 'Save',
): Promise<void> {
  await fillFields(phone, textsByLabel);
  await phone.tap(saveLabel);
  await expect(phone.findControl(saveLabel)).toBeHidden();
}

/** Opens a row's editor, deletes its entity and waits until the editor has closed. */
export async function deleteRow(phone: Phone, rowName: RegExp): Promise<void> {
  await phone.tap(rowName);
  await phone.tap(/^Delete \w/);
  await phone.tap('Delete');
  await expect(phone.findControl('Delete')).toBeHidden();
}

export async function chooseImage(phone: Phone, artworkName: string): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap(/^(Choose image|Replace)$/);
  await (await fileChooser).setFiles(`dev/artwork/${artworkName}.jpg`);
}

export async function selectOption(phone: Phone, label: string, optionName: RegExp): Promise<void> {
  await phone.tap(new RegExp(`^${label}:`));
  await phone.tap(optionName, 'radio');
}
