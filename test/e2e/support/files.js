/** Presses `button`, and answers the picker that it opens with `files`: `{name, mimeType, buffer}`. */
async function pickFiles(page, button, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}

/** Returns a real picture to pick: a screenshot of `page`. */
async function capturePhoto(page, name) {
  return { name, mimeType: 'image/png', buffer: await page.screenshot() };
}

module.exports = { capturePhoto, pickFiles };
