import { expect, type Locator, type Page } from '@playwright/test';

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function input(within: Page | Locator, name: string): Locator {
  return within.getByRole('textbox', { name, exact: true });
}

/** Opens one of the manager's actions from the Manage menu, and gives its sheet. */
export async function manage(page: Page, action: string): Promise<Locator> {
  await button(page, 'Kelola').click();
  await button(page.getByRole('dialog'), new RegExp(`^${action}`)).click();
  return page.getByRole('dialog', { name: action });
}

export async function expectEffect(within: Page | Locator, before: string, after: string): Promise<void> {
  await expect(within.getByTestId(/^balance-(before|after)$/)).toHaveText([before, after]);
}

export async function save(sheet: Locator): Promise<void> {
  await button(sheet, 'Simpan').click();
  await expect(sheet).toBeHidden();
}

/** An element by its test id, on the screen in front. */
export function part(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}
