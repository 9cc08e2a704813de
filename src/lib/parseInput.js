/** Parses a number with a decimal point or comma and optional spaces. Returns null if `text` is not one. */
export function parseDecimal(text) {
  const normalizedText = text.replace(/\s/g, '').replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;
const UNITS_PATTERN = /^(?:(\d+(?:[.,]\d+)?)(?:h|г|год|g|godz)\.?)?(?:(\d+)(?:m|min|хв)?\.?)?$/;

/** Parses "90", "1:30", "1,5h" or "1 h 30 min" into minutes. Returns null if `text` is not a duration. */
export function parseDuration(text) {
  const compactText = text
    .trim()
    .toLowerCase()
    .replace(/(\D)\s+|\s+(?=\D)/g, '$1');
  const match =
    /^\d/.test(compactText) && (CLOCK_PATTERN.exec(compactText) ?? UNITS_PATTERN.exec(compactText));
  if (!match) {
    return null;
  }
  const [, hours = '0', minutes = '0'] = match;
  return Math.round(parseDecimal(hours) * 60) + Number(minutes);
}
