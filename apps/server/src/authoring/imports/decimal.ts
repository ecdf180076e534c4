/** Moodle and Excel write 0,00001 as `1.0E-5`, where a student's `e` is Euler's number. Other text is left as it is. */
export function toDecimal(text = ''): string {
  if (!/^[-+]?\d+([.,]\d+)?E[-+]?\d+$/.test(text)) return text.replace(/^(-?\d+)\.(\d+)$/, '$1,$2');
  return Number(text.replace(',', '.')).toLocaleString('fr', { useGrouping: false, maximumSignificantDigits: 15 });
}
