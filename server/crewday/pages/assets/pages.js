// Optional conveniences: every page works without this script.

/** Browsers report some zones by an old name, so both sides of a comparison go through this. */
function resolveTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return timeZone;
  }
}

function selectBrowserTimeZone(select) {
  const options = [...select.options];
  if (options.some((option) => option.defaultSelected)) return;
  const browserZone = resolveTimeZone(undefined);
  const match =
    options.find((option) => option.value === browserZone) ??
    options.find((option) => resolveTimeZone(option.value) === browserZone);
  if (match) match.selected = true;
}

function enablePasswordToggle(toggle, input) {
  toggle.hidden = false;
  toggle.addEventListener('click', () => {
    const isRevealed = input.type === 'password';
    input.type = isRevealed ? 'text' : 'password';
    toggle.setAttribute('aria-pressed', String(isRevealed));
  });
}

/** A link works once, so a double click would replace the result with "This link no longer works". */
function preventDoubleSubmission(form) {
  const button = form.querySelector('[type=submit]');
  form.addEventListener('submit', () => (button.disabled = true));
  window.addEventListener('pageshow', () => (button.disabled = false));
}

const timeZoneSelect = document.querySelector('#timeZone');
const passwordToggle = document.querySelector('#password-toggle');

if (timeZoneSelect) selectBrowserTimeZone(timeZoneSelect);
if (passwordToggle) enablePasswordToggle(passwordToggle, document.querySelector('#password'));
document.querySelectorAll('form').forEach(preventDoubleSubmission);
document.querySelector('[aria-invalid]')?.focus();
