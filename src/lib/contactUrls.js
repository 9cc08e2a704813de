export function buildPhoneUrl(phone) {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

/** Encoded, so that a `?` in the address cannot add a subject or more recipients. */
export function buildMailUrl(email) {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
