import ExcelJS from 'exceljs';

/** An XLSX file with these rows on each named sheet. `finish` can merge or format them. */
export async function workbookOf(
  sheets: Record<string, unknown[][]>,
  finish?: (...sheets: ExcelJS.Worksheet[]) => void,
) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  finish?.(...workbook.worksheets);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
