/** The address of the server that the global setup started. */
export const apiBaseUrl = process.env.API_URL;
