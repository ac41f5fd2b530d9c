/** Sets details side by side, leaving out those that are missing. */
export function joined(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
