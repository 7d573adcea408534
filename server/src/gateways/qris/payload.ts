/** CRC-16/CCITT-FALSE, as four capital hex digits. */
export function payloadChecksum(text: string): string {
  let crc = 0xffff;
  for (const byte of Buffer.from(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit += 1) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

function field(tag: string, ...parts: string[]): string {
  const value = parts.join('');
  return `${tag}${String(value.length).padStart(2, '0')}${value}`;
}

/** A well-formed dynamic QRIS for a merchant that does not exist. Real ones come only from the acquirer. */
export function samplePayload(reference: string, amount: number): string {
  const unchecked = [
    field('00', '01'),
    field('01', '12'),
    field(
      '26',
      field('00', 'INVALID.CONTOH.WWW'),
      field('01', '0'.repeat(18)),
      field('02', 'CONTOH'),
      field('03', 'UMI'),
    ),
    field('51', field('00', 'ID.CO.QRIS.WWW'), field('02', `ID${'0'.repeat(13)}`), field('03', 'UMI')),
    field('52', '4900'),
    field('53', '360'),
    field('54', String(amount)),
    field('58', 'ID'),
    field('59', 'CONTOH JANGAN DIBAYAR'),
    field('60', 'CONTOH'),
    field('61', '00000'),
    field('62', field('05', reference)),
    '6304',
  ].join('');
  return unchecked + payloadChecksum(unchecked);
}
