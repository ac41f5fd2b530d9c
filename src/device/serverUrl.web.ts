/** The server that serves the page also answers its calls. */
export const serverUrl: string | undefined = location.origin;
