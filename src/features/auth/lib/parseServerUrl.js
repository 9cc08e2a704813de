const SERVER_URL_PATTERN = /^(https?):\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;

/** Normalises a typed server address, assuming HTTPS. Returns null if `text` is not an address. */
export function parseServerUrl(text) {
  const trimmedText = text.trim();
  const match = SERVER_URL_PATTERN.exec(trimmedText.includes('://') ? trimmedText : `https://${trimmedText}`);
  if (!match) {
    return null;
  }
  const [, scheme, host, port = '', path] = match;
  return `${scheme}://${host}`.toLowerCase() + port + path;
}
