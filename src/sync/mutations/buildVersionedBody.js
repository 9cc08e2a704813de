const EPOCH = new Date(0).toISOString();

/** Builds a PATCH body. A record whose creation was refused has no version; the epoch gets it a 404. */
export function buildVersionedBody({ fields, updatedAt }) {
  return { ...fields, updatedAt: updatedAt ?? EPOCH };
}
