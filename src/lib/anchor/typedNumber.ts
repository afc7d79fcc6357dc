/** A number from 0 to `most`, typed with a point or a comma. Three decimals are refused: 1,200 may mean thousands. */
export function readNumber(typed: string, most: number): number | null {
  const text = typed.trim().replace(',', '.');
  return /^(\d+(\.\d{0,2})?|\.\d\d?)$/.test(text) && Number(text) <= most ? Number(text) : null;
}
