/**
 * Returns a function for a long loop to await between steps. It yields to the event loop once a
 * slice has elapsed, because awaiting a resolved promise lets no touch or frame through.
 */
export function createTimeSlicer(sliceDurationMs = 8): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < sliceDurationMs) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartMs = Date.now();
  };
}
