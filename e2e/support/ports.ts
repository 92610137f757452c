/** The exported app is served on this port; a spec that starts servers uses the ones above it. */
export const E2E_PORT = Number(process.env.E2E_PORT ?? 8090);
