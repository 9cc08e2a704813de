const { readFileSync } = require('node:fs');

const { expect } = require('@playwright/test');

// The worker may still be starting when the first mail is queued.
const DELIVERY_TIMEOUT_MS = 60_000;

/** Waits until dev/mail_receiver.py has written a mail to `email` into `mailPath`, and returns its link. */
async function receiveLink(email, mailPath = process.env.E2E_MAIL_PATH) {
  function findLink() {
    const messages = readFileSync(mailPath, 'utf8')
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line));
    return messages.findLast((message) => message.to === email)?.text.match(/http:\/\/\S+/)[0];
  }
  await expect.poll(findLink, { timeout: DELIVERY_TIMEOUT_MS }).toBeDefined();
  return findLink();
}

module.exports = { receiveLink };
