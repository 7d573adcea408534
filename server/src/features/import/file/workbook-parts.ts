import { LIST_LIMITS } from '@core/customer-list';
import { Parser } from 'saxen';
import yauzl from 'yauzl';
import { UnusableFile } from './sheet';

const MAX_PARTS = 5_000;

/** No tag or text of a real workbook is this long, and the parser would rescan it with every chunk. */
const MAX_TOKEN_LENGTH = 1024 * 1024;

interface XmlVisitor {
  /** Tags come without their namespace prefix. Attributes are parsed only when asked for. */
  open?: (
    tag: string,
    attributes: () => Record<string, string | undefined>,
    decode: (text: string) => string,
  ) => void;
  text?: (text: string) => void;
  close?: (tag: string) => void;
}

/** Streams one XML part of a workbook through a visitor. A part that is not there is empty. */
export type VisitPart = (path: string, visitor: XmlVisitor) => Promise<void>;

/** Opens an xlsx file's zip. yauzl fails a part that unpacks to more than its declared size. */
export async function openParts(bytes: Buffer): Promise<VisitPart> {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MAX_PARTS) throw new UnusableFile({ code: 'workbook_too_large' });
  const entries = new Map<string, yauzl.Entry>();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > LIST_LIMITS.unpackedBytes) throw new UnusableFile({ code: 'workbook_too_large' });
    entries.set(entry.fileName.toLowerCase(), entry);
  }

  return async (path, visitor) => {
    const entry = entries.get(path.toLowerCase());
    if (!entry) return;
    // Each part is read once, however many sheets point at it.
    entries.delete(path.toLowerCase());
    let pending = 0;
    const parser = new Parser()
      .on('openTag', (name, attributes, decode) => {
        pending = 0;
        visitor.open?.(localName(name), attributes, decode);
      })
      .on('closeTag', (name) => visitor.close?.(localName(name)))
      .on('text', (text, decode) => visitor.text?.(decode(text)))
      .on('cdata', (text) => visitor.text?.(text));
    const stream = await zip.openReadStreamPromise(entry);
    for await (const chunk of stream.setEncoding('utf8') as AsyncIterable<string>) {
      pending += chunk.length;
      if (pending > MAX_TOKEN_LENGTH) throw new UnusableFile({ code: 'unreadable_file' });
      parser.write(chunk);
    }
    parser.end();
  };
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}
