import type { Period } from './earnings-periods';

const BYTE_ORDER_MARK = '\ufeff';

export function getExportFileName({ startDate, endDate }: Period): string {
  return `cuspday-${startDate}-${endDate}.csv`;
}

/** Without a leading BOM, Excel reads a UTF-8 file in a legacy encoding and garbles its accents. */
export function addByteOrderMark(csv: string): string {
  return csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
}
