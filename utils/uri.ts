/** Appends `relativePath` to a directory URI, percent-encoding each segment. */
export function joinUri(directoryUri: string, relativePath: string): string {
  const encodedPath = relativePath.split('/').map(encodeURIComponent).join('/');
  return `${directoryUri.replace(/\/$/, '')}/${encodedPath}`;
}
