// These differ from the ports of `npm run dev`, so both can run at once.
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const METRO_PORT = Number(process.env.E2E_METRO_PORT ?? 8181);

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;
