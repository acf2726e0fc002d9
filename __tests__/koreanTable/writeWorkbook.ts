import { writeFileSync } from 'node:fs';

import { createZip } from '../catalogBuild/createZip';

export type CellContent = string | number | null;
/** Rows by sheet name. */
export type Sheets = Record<string, CellContent[][]>;

const RELATIONSHIPS_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Writes a minimal .xlsx file of at most 26 columns. Text is not XML-escaped. */
export function writeWorkbook(filePath: string, sheets: Sheets): void {
  const names = Object.keys(sheets);
  const sheetList = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`
  );
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS_NAMESPACE}"><sheets>${sheetList.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ...names.map((name, index) => [
      `xl/worksheets/sheet${index}.xml`,
      `<worksheet><sheetData>${sheets[name].map(formatRow).join('')}</sheetData></worksheet>`,
    ]),
  ];
  writeFileSync(filePath, createZip(Object.fromEntries(parts)));
}

function formatRow(row: CellContent[], rowIndex: number): string {
  const cells = row.map((content, columnIndex) => {
    const address = `${'ABCDEFGHIJKLMNOPQRSTUVWXYZ'[columnIndex]}${rowIndex + 1}`;
    if (content === null) return '';
    if (typeof content === 'number') return `<c r="${address}"><v>${content}</v></c>`;
    return `<c r="${address}" t="inlineStr"><is><t>${content}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}
