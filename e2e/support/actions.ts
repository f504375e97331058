import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

const photoDirectory = path.resolve(import.meta.dirname, '../../server/dev/seed/images/posts');
const photoNames = [
  'haul-sea-complete-set.jpg',
  'capsule-octopus.jpg',
  'shelf-sea-collection.jpg',
  'capsule-ghost.jpg',
];

export const photoPaths = photoNames.map((name) => path.join(photoDirectory, name));

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds text on the current screen, ignoring the screens that are mounted behind it. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openTab(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function pickPhotos(
  page: Page,
  photoCount: number,
  buttonName = 'Add photos',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(photoPaths.slice(0, photoCount));
}

export async function clickButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}
