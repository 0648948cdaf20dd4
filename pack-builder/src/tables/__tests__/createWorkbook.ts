/** Writes a minimal xlsx file. As Excel does, it omits empty rows and stores a date as a styled number. */
import JSZip from 'jszip';

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const UNIX_EPOCH_SERIAL = 25569;
/** The built-in format `m"月"d"日"`, which Japanese Excel applies to `4-9`. */
const JAPANESE_DATE_FORMAT_ID = 56;

function formatCell(value, reference) {
  if (value === '') return '';
  if (value instanceof Date)
    return `<c r="${reference}" s="1"><v>${value.getTime() / 86_400_000 + UNIX_EPOCH_SERIAL}</v></c>`;
  if (value instanceof Error) return `<c r="${reference}" t="e"><v>${value.message}</v></c>`;
  if (typeof value === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${reference}" t="${typeof value === 'boolean' ? 'b' : 'n'}"><v>${Number(value)}</v></c>`;
}

function formatRow(values, rowIndex) {
  const cells = values.map((value, index) =>
    formatCell(value, String.fromCharCode(65 + index) + (rowIndex + 1)),
  );
  return cells.length > 0 ? `<row r="${rowIndex + 1}">${cells.join('')}</row>` : '';
}

export function createWorkbook(rowsBySheet) {
  const zip = new JSZip();
  const formatSheets = (formatSheet) =>
    Object.keys(rowsBySheet)
      .map((name, index) => formatSheet(name, index + 1))
      .join('');
  zip.file(
    'xl/workbook.xml',
    `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${formatSheets((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets></workbook>`,
  );
  zip.file(
    'xl/_rels/workbook.xml.rels',
    `<Relationships><Relationship Id="styles" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>${formatSheets((_name, id) => `<Relationship Id="rId${id}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
  );
  zip.file(
    'xl/styles.xml',
    `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="${JAPANESE_DATE_FORMAT_ID}"/></cellXfs></styleSheet>`,
  );
  for (const [index, rows] of Object.values(rowsBySheet).entries()) {
    zip.file(
      `xl/worksheets/sheet${index + 1}.xml`,
      `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetData>${rows.map(formatRow).join('')}</sheetData></worksheet>`,
    );
  }
  return zip.generateAsync({ type: 'nodebuffer' });
}
