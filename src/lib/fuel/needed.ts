/** The fuel for a run under engine at the present speed, where both figures are known. */
export function fuelNeededL(runNm: number | null, litresPerNm: number | null): number | null {
  return runNm === null || litresPerNm === null ? null : runNm * litresPerNm;
}
