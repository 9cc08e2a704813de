const { existsSync } = require('node:fs');
const path = require('node:path');

const { test: baseTest, expect } = require('@playwright/test');

const { ROOT_DIRECTORY } = require('../../../dev/backend');

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/web');

/** Serves the exported preview from disk, so that it also starts offline, as an installed app does. */
async function installPreview(context, baseURL, serverUrl) {
  await context.addInitScript((url) => {
    window.CREWDAY_SERVER_URL = url;
  }, serverUrl);
  await context.route(`${baseURL}/**`, (route) => {
    const filePath = path.join(
      PREVIEW_DIRECTORY,
      decodeURIComponent(new URL(route.request().url()).pathname),
    );
    const isAsset = path.extname(filePath) !== '' && existsSync(filePath);
    return route.fulfill({ path: isAsset ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html') });
  });
}

/** Returns `fetchJson(method, path, body)`, which calls the API with `accessToken` and expects success. */
function createApiClient(accessToken) {
  return async function fetchJson(method, apiPath, body) {
    const response = await fetch(process.env.E2E_SERVER_URL + apiPath, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${apiPath} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  };
}

const test = baseTest.extend({
  /** The server that the app talks to. A test with a server of its own overrides it. */
  serverUrl: [process.env.E2E_SERVER_URL, { option: true }],

  /** Fills `workspace` with the records in server/benchmarks/app_workspace.py. */
  isWorkspaceLarge: [false, { option: true }],

  context: async ({ context, baseURL, serverUrl }, provide) => {
    const uncaughtErrors = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
    await installPreview(context, baseURL, serverUrl);
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },

  /** `{id, departmentId, boardId, admin, manager, member, colleague}`; a member has `id` and `fetchJson`. */
  workspace: async ({ isWorkspaceLarge }, provide) => {
    const response = await fetch(`${process.env.E2E_FACTORY_URL}/workspaces?is_large=${isWorkspaceLarge}`, {
      method: 'POST',
    });
    const { members, ...workspace } = await response.json();
    for (const [role, member] of Object.entries(members)) {
      workspace[role] = { ...member, fetchJson: createApiClient(member.accessToken) };
    }
    await provide(workspace);
  },

  /** Returns `openPage()`, which gives a page with storage of its own: another person's phone. */
  openPage: async ({ browser, baseURL, serverUrl }, provide) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await installPreview(context, baseURL, serverUrl);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

module.exports = { createApiClient, expect, test };
