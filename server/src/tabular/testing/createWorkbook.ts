import { createFeedZip as createZip } from '../../gtfs/testing/createFeedZip.ts';

type Cell = string | number | boolean | null;

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function writeCell(cell: Cell, address: string): string {
  if (typeof cell === 'string') {
    const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
  }
  const type = typeof cell === 'boolean' ? 'b' : 'n';
  return cell === null ? '' : `<c r="${address}" t="${type}"><v>${Number(cell)}</v></c>`;
}

function writeSheet(rows: Cell[][]): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) =>
      writeCell(cell, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Returns a minimal xlsx file. A sheet has at most 26 columns. */
export function createWorkbook(...sheets: Cell[][][]): Promise<Buffer> {
  const sheetElements = sheets.map(
    (_, index) => `<sheet name="Sheet ${index}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationshipElements = sheets.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const sheetFiles = sheets.map((rows, index) => [
    `xl/worksheets/sheet${index}.xml`,
    writeSheet(rows),
  ]);
  return createZip({
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationshipElements.join('')}</Relationships>`,
    ...Object.fromEntries(sheetFiles),
  });
}
