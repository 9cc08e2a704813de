const { expect } = require('@playwright/test');

async function openBoard(page, name = 'Website') {
  await page.getByRole('tab', { name: 'Boards' }).click();
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Presses the button of the topmost screen or sheet, since the screens below it may have one too. */
const pressButton = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).last().click();

async function chooseBoardAction(page, name) {
  await pressButton(page, /^Actions: /);
  await pressButton(page, name);
}

const findCard = (page, title) => page.getByRole('region').getByRole('button').filter({ hasText: title });

/** Presses the card until it lifts, and keeps the mouse button down. */
async function liftCard(page, title) {
  await findCard(page, title).hover();
  await page.mouse.down();
  await expect(page.getByTestId('dropSlot')).toBeVisible();
}

module.exports = { chooseBoardAction, findCard, liftCard, openBoard, pressButton };
