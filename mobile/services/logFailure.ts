/** Returns a rejection handler for an `operation` whose failure the app recovers from. */
export function logFailure(operation: string): (error: unknown) => void {
  return (error) => console.warn(`${operation} failed:`, error);
}
