import { expect, type Page } from '@playwright/test';

/** Works the dev entry's fault panel. Each call opens it, changes one thing and closes it. */
export function drivePanel(page: Page) {
  const handle = page.getByTestId('fault-panel');
  const sheet = page.getByRole('dialog', { name: 'Fault panel' });

  async function within(change: () => Promise<void>): Promise<void> {
    // Dispatched, so that a fault can also strike while one of the app's sheets covers the handle.
    await handle.dispatchEvent('click');
    await change();
    await expect(handle).toHaveAttribute('aria-busy', 'false');
    await sheet.getByRole('button').first().click();
    await expect(sheet).toBeHidden();
  }

  return {
    /** `set('Card inserted', false)` for a switch, `set('Free space', 'None')` for a choice. */
    set: (name: string, value: boolean | string) =>
      within(async () => {
        const checked = value !== false;
        const control =
          typeof value === 'boolean'
            ? sheet.getByRole('switch', { name })
            : sheet.getByRole('radiogroup', { name }).getByRole('radio', { name: value });
        if ((await control.isChecked()) !== checked) await control.click();
        await expect(control).toBeChecked({ checked });
      }),

    damageCard: () =>
      within(async () => {
        await sheet.getByRole('button', { name: 'Damage its books' }).click();
        await expect(page.getByTestId('toast')).toContainText('Books damaged');
      }),
  };
}

export type Panel = ReturnType<typeof drivePanel>;
