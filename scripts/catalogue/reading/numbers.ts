import { fileProblem } from './files';

/** What official statistics write where they have no figure. */
const NO_FIGURE = /^(x|\.\.?|:|-|n\/?a|\[\w+\])?$/i;

/**
 * A reader for one file's hours, pounds or people. These are whole numbers, so a mark before three digits
 * separates thousands. Zero means "not stated".
 */
export function amountReader(file: string, unit: string) {
  return (text: string, rowNumber: number): number | null => {
    if (NO_FIGURE.test(text)) return null;
    const amount = Number(text.replace(/^£|[\s,.'’](?=\d{3}\b)/g, '').replace(',', '.'));
    if (!Number.isFinite(amount) || amount < 0) {
      throw fileProblem(
        file,
        `row ${rowNumber} has "${text}" where ${unit} belong. Use a whole number, or leave it blank.`,
      );
    }
    return Math.round(amount) || null;
  };
}
