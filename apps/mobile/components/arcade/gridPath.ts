/** Returns SVG path data that covers the cells equal to `character`, one rectangle per run. */
export function createGridPath(rows: readonly string[], character: string): string {
  let path = '';
  rows.forEach((row, y) => {
    let x = row.indexOf(character);
    while (x !== -1) {
      let runLength = 1;
      while (row[x + runLength] === character) runLength += 1;
      path += `M${x} ${y}h${runLength}v1h${-runLength}z`;
      x = row.indexOf(character, x + runLength);
    }
  });
  return path;
}
