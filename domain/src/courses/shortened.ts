/** Cuts text that is too long at the end of a word, and shows that it was cut. */
export function shortened(text: string, longest: number): string {
  if (text.length <= longest) return text;
  const lastSpace = text.lastIndexOf(' ', longest - 1);
  return `${text.slice(0, lastSpace > 0 ? lastSpace : longest - 1)}…`;
}
