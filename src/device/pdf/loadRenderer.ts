/** Runs jsPDF's code only when the first PDF is asked for. */
export function loadRenderer(): typeof import('./render') {
  /* eslint-disable @typescript-eslint/no-require-imports */
  require('./latin1Decoder');
  return require('./render');
  /* eslint-enable @typescript-eslint/no-require-imports */
}
