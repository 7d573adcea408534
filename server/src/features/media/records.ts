import type { OcrWindow, Photo } from '@core/api/readings';
import type { Row } from '../../db/tables';
import type { View } from '../../scope';

export function toPhoto(row: Omit<Row<'photos'>, 'utilityId'>): Photo {
  return {
    ...row,
    photoKey: row.id,
    ocrWindow: row.ocrWindow ? (JSON.parse(row.ocrWindow) as OcrWindow) : null,
  };
}

export function findPhoto({ db }: View, photoKey: string): Promise<Row<'photos'> | undefined> {
  return db.selectFrom('photos').selectAll().where('id', '=', photoKey).executeTakeFirst();
}
