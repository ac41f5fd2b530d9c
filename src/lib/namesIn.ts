/** The names right inside a folder, for stores that know only whole paths. */
export function namesIn(folder: string, paths: Iterable<string>): string[] {
  const inside = [...paths].filter((path) => path.startsWith(`${folder}/`));
  return [...new Set(inside.map((path) => path.slice(folder.length + 1).split('/')[0]))];
}
