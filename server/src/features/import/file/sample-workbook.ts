import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';
import { columnLetter } from './sheet';

/** A plain value, a number with its format, or the raw attributes and XML of a cell. */
type SampleCell =
  string | number | null | { number: number; format: string } | { type?: string; xml: string };

interface SampleSheet {
  name: string;
  rows: SampleCell[][];
  merges?: string[];
  hidden?: boolean;
}

const escape = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');

export function zipOf(parts: Record<string, string | Buffer>): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [path, content] of Object.entries(parts)) zip.addBuffer(Buffer.from(content), path);
  zip.end();
  return buffer(zip.outputStream);
}

/** Builds an xlsx file for tests and benchmarks, with shared strings as Excel writes them. */
export function sampleWorkbook(sheets: SampleSheet[]): Promise<Buffer> {
  const strings: string[] = [];
  const formats: string[] = ['General'];
  const cellXml = (cell: SampleCell, at: string): string => {
    if (cell === null) return `<c r="${at}" s="0"/>`;
    if (typeof cell === 'string') return `<c r="${at}" t="s"><v>${strings.push(cell) - 1}</v></c>`;
    if (typeof cell === 'number') return `<c r="${at}"><v>${cell}</v></c>`;
    if ('xml' in cell) return `<c r="${at}" t="${cell.type ?? 'n'}">${cell.xml}</c>`;
    if (!formats.includes(cell.format)) formats.push(cell.format);
    return `<c r="${at}" s="${formats.indexOf(cell.format)}"><v>${cell.number}</v></c>`;
  };
  const each = <Item>(items: Item[], xml: (item: Item, at: number) => string): string =>
    items.map(xml).join('');

  const parts: Record<string, string> = {};
  sheets.forEach(({ rows, merges = [] }, at) => {
    const data = each(
      rows,
      (cells, y) =>
        `<row r="${y + 1}">${each(cells, (cell, x) => cellXml(cell, columnLetter(x) + String(y + 1)))}</row>`,
    );
    const merged = each(merges, (range) => `<mergeCell ref="${range}"/>`);
    parts[`xl/worksheets/sheet${at}.xml`] =
      `<worksheet><sheetData>${data}</sheetData><mergeCells>${merged}</mergeCells></worksheet>`;
  });
  const listed = each(
    sheets,
    ({ name, hidden }, at) =>
      `<sheet name="${escape(name)}" state="${hidden ? 'hidden' : 'visible'}" r:id="s${at}"/>`,
  );
  const links = each(sheets, (_, at) => `<Relationship Id="s${at}" Target="worksheets/sheet${at}.xml"/>`);
  const codes = each(formats, (code, at) => `<numFmt numFmtId="${164 + at}" formatCode="${escape(code)}"/>`);
  const styles = each(formats, (_, at) => `<xf numFmtId="${164 + at}"/>`);
  return zipOf({
    ...parts,
    'xl/workbook.xml': `<workbook><sheets>${listed}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links}</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${each(strings, (text) => `<si><t>${escape(text)}</t></si>`)}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts>${codes}</numFmts><cellXfs>${styles}</cellXfs></styleSheet>`,
  });
}
