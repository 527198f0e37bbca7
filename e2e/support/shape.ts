import { expect, type Page } from '@playwright/test';

import { getChart } from './editor';
import { tapControl, waitForFrames } from './touch';
import { CANVAS_INSETS } from '../../test/chart-points';

/** From the top of the floating controls to the middle of a panel's header. */
const HEADER_CENTER_OFFSET = 39;

export async function openShapePanel(page: Page) {
  await tapControl(page, /pattern menu/);
  await tapControl(page, 'Shape and size');
}

/** Waits until the chart has stopped moving. */
export async function waitForStillChart(page: Page) {
  let previousImage = Buffer.alloc(0);
  await expect
    .poll(async () => {
      await waitForFrames(page);
      const image = await getChart(page).screenshot({ scale: 'css' });
      const isStill = image.equals(previousImage);
      previousImage = image;
      return isStill;
    })
    .toBe(true);
}

/** Returns the center of the canvas above the open page of the shape panel, where a phone shows what it edits. */
export async function getClearCenter(page: Page) {
  const chart = await getChart(page).boundingBox();
  const button = await page.getByRole('button', { name: 'Apply' }).boundingBox();
  const { left, top, right } = CANVAS_INSETS;
  return {
    x: chart.x + (left + chart.width - right) / 2,
    y: (chart.y + top + button.y + button.height / 2 - HEADER_CENTER_OFFSET) / 2,
  };
}
