/** Converts a `FileRead` into what `downloadFile` and `shareFile` take. */
export function getFileSource({ fileKey, name, mime }) {
  return { path: `/files/${fileKey}`, name, mime };
}
