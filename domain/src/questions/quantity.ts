/** A number as it is written: "−£4.50", "1,200 g", "63°C" or "15%". */
export function quantityOf(value: number, unit = ''): string {
  const hasPence = unit === '£' && !Number.isInteger(value);
  const digits = Math.abs(value).toLocaleString('en-GB', {
    minimumFractionDigits: hasPence ? 2 : 0,
    maximumFractionDigits: 6,
  });
  const sign = value < 0 && digits !== '0' ? '−' : '';
  if (unit === '£') return `${sign}£${digits}`;
  return `${sign}${digits}${/^(?:[°%]|p?$)/.test(unit) ? '' : ' '}${unit}`;
}
