import { expect, type Page } from '@playwright/test';
import { readPixels } from '../support/pixels';

/** Fractions of the page, or points on the screen. */
type Spot = readonly [x: number, y: number];

export const across = (y: number): Spot[] => [0.2, 0.8].map((x) => [x, y]);

/** What a person would call a pixel's colour. */
export function hueOf([red, green, blue]: number[]): string {
  if (Math.min(red, green, blue) > 245) return 'white';
  if (red > 180 && green < 90 && blue < 90) return 'red';
  if (blue > 180 && red < 90 && green < 130) return 'blue';
  if (red > 240 && green > 200 && blue < 190) return 'pale yellow';
  return `rgb(${red} ${green} ${blue})`;
}

/** Works the Reader, in English. */
export function driveReader(page: Page) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const leaf = page.getByRole('img', { name: /^Page \d+$/ });

  async function onScreen(...spots: Spot[]): Promise<Spot[]> {
    await (await leaf.elementHandle()).waitForElementState('stable');
    const box = await leaf.boundingBox();
    return spots.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
  }

  async function pixelsAt(...spots: Spot[]): Promise<number[][]> {
    const places = await onScreen(...spots);
    const shot = readPixels(await page.screenshot({ scale: 'css' }));
    return places.map(([x, y]) => shot.at(x, y));
  }

  /** Drags the mouse through these fractions of the page, and keeps it pressed. */
  async function hold(...spots: Spot[]): Promise<void> {
    const [start, ...rest] = await onScreen(...spots);
    await page.mouse.move(...start);
    await page.mouse.down();
    for (const spot of rest) await page.mouse.move(...spot, { steps: 4 });
  }

  return {
    button,
    hold,
    leaf,
    onScreen,
    pixelsAt,

    async press(...names: string[]): Promise<void> {
      for (const name of names) await button(name).click();
    },

    async expectPage(number: number): Promise<void> {
      await expect(page.getByTestId('page-indicator')).toHaveText(new RegExp(`^${number} / `));
      const shown = page.getByRole('img', { name: `Page ${number}`, exact: true });
      await expect(shown.locator('canvas').first()).toBeInViewport();
    },

    drag: (...spots: Spot[]) => hold(...spots).then(() => page.mouse.up()),

    /** Plays touches. Each step says where every finger that is down lies on the screen. */
    async touch(...steps: Spot[][]): Promise<void> {
      const device = await page.context().newCDPSession(page);
      for (const [index, fingers] of steps.entries()) {
        const type = fingers.length > (steps[index - 1]?.length ?? 0) ? 'touchStart' : 'touchMove';
        const touchPoints = fingers.map(([x, y], id) => ({ x, y, id }));
        await device.send('Input.dispatchTouchEvent', { type, touchPoints });
      }
      await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },

    /** Waits until each fraction of the page shows its colour. */
    expectHues: (...wanted: [...Spot, hue: string][]) =>
      expect
        .poll(async () => (await pixelsAt(...wanted.map(([x, y]) => [x, y] as const))).map(hueOf))
        .toEqual(wanted.map(([, , hue]) => hue)),
  };
}
