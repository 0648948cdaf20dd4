/** The length measure that the app and the server both apply to users' text. */

/** Counts Unicode code points, so an astral character such as 𠮷 counts once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
