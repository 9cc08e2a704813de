function createMeeting(member, fields) {
  return member.fetchJson('POST', '/calendar-events', {
    kind: 'meeting',
    title: 'Sprint planning',
    ...fields,
  });
}

function requestAbsence(member, startDate, endDate) {
  return member.fetchJson('POST', '/calendar-events', { kind: 'absence', startDate, endDate });
}

async function createApprovedAbsence(workspace, member, startDate, endDate) {
  const absence = await requestAbsence(member, startDate, endDate);
  return workspace.admin.fetchJson('POST', `/calendar-events/${absence.id}/approve`);
}

/** Sets the date or time field named `label` through the preview's stand-in picker. */
async function pickValue(page, label, text) {
  await page.getByRole('button', { name: label }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(text);
  await dialog.getByRole('button', { name: 'Done' }).click();
  await dialog.waitFor({ state: 'hidden' });
}

module.exports = { createApprovedAbsence, createMeeting, pickValue, requestAbsence };
