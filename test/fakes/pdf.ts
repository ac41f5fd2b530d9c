export const FIXED_PDF = new TextEncoder().encode('%PDF-1.3 fixed');

export function fakePdf() {
  const printouts = [];
  return {
    /** Every document that was asked for. */
    printouts,
    async render(printout) {
      printouts.push(printout);
      return FIXED_PDF;
    },
  };
}
