/** Concurrent runs each need their own `TEST_PORT`. The preview takes the next port. */
export const OWN_SERVER_PORT = Number(process.env.TEST_PORT ?? 18080);
export const OWN_PREVIEW_PORT = OWN_SERVER_PORT + 1;

/** With `PREVIEW_URL`, tests use the preview and the server that `npm run dev` has started. */
export const isExternalPreview = process.env.PREVIEW_URL !== undefined;
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://localhost:${OWN_PREVIEW_PORT}`;
export const SERVER_URL = `http://localhost:${isExternalPreview ? 8080 : OWN_SERVER_PORT}`;
