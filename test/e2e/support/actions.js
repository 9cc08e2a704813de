const { expect } = require('@playwright/test');

async function submitCredentials(page, { email, password }) {
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function signIn(page, login) {
  await submitCredentials(page, login);
  await expect(page.getByRole('heading', { name: 'My Day' })).toBeVisible();
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openSection(page, name) {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name }).click();
}

/** Returns the calendar date `dayOffset` days from today in the browser's time zone. */
function getCalendarDate(dayOffset = 0) {
  const today = new Date(new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Warsaw' }));
  today.setUTCDate(today.getUTCDate() + dayOffset);
  return today.toISOString().slice(0, 10);
}

function createTask(workspace, member, fields) {
  return member.fetchJson('POST', '/tasks', { boardId: workspace.boardId, ...fields });
}

async function createPlannedTask(workspace, member, { dayOffset = 0, plannedMin = 60, ...fields }) {
  const task = await createTask(workspace, member, fields);
  await member.fetchJson('PUT', `/day-plan/${getCalendarDate(dayOffset)}/tasks/${task.id}`, { plannedMin });
  return task;
}

module.exports = {
  clickButton,
  createPlannedTask,
  createTask,
  getCalendarDate,
  openSection,
  signIn,
  submitCredentials,
};
