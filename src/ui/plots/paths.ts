type Path = readonly { x: number; y: number }[];

/** For an SVG polyline. */
export function svgPoints(path: Path): string {
  return path.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** For an SVG path of straight lines. */
export function svgLines(paths: readonly Path[]): string {
  return paths.map((path) => (path.length > 0 ? `M${svgPoints(path)}` : '')).join('');
}
