/** The equivalent of `degrees` from -180 up to 180. `degrees` must be at least -540. */
export function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}
