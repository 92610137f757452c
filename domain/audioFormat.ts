export type AudioFormat = { extension: string; mimeType: string };

/** The recorder chooses the container, and the extension of `path` names it. */
export function getAudioFormat(path: string): AudioFormat {
  const extension = path.slice(path.lastIndexOf('.') + 1);
  return { extension, mimeType: `audio/${extension === 'm4a' ? 'mp4' : extension}` };
}
