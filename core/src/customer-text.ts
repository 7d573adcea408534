interface Findable {
  customerNo: string;
  name: string;
  address: string;
  meterNo: string;
}

/** Text without the case, accents and spacing that people do not type reliably. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** A search matches a customer when each of its words is somewhere in this text. */
export function searchTextOf({ name, customerNo, meterNo }: Findable): string {
  return foldText(`${name} ${customerNo} ${meterNo}`);
}

export function searchWords(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}

/** Sorts as an officer walks: by address, then customer number, with house 2 before house 10. */
export function walkingKeyOf({ address, customerNo }: Findable): string {
  return [address, customerNo]
    .map((text) => foldText(text).replace(/\d+/g, (digits) => digits.padStart(8, '0')))
    .join('\t');
}
