/** Only a browser has page-wide styles. */
export function PageStyle() {
  return null;
}
