/** The server that serves the web build is also its API. */
export function apiUrl(): string {
  return window.location.origin;
}
