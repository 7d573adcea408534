import { getPhoto, uploadPhoto } from '@core/api/readings';
import type { Feature } from '../../http/api';
import { found } from '../../http/errors';
import { requiredFile } from '../../http/upload';
import { findPhoto } from './records';
import { storePhoto } from './store-photo';

export const media: Feature = (api, services) => {
  api.add(uploadPhoto, ({ scope, fields, file }) =>
    storePhoto(services, scope, requiredFile(file).path, fields.customerId),
  );

  api.add(getPhoto, async ({ scope, params }) => {
    const photo = found(await findPhoto(scope, params.photoKey));
    return services.photos.read(photo.utilityId, photo.id);
  });
};
