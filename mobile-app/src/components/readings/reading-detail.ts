import type { ResponseOf } from '@core/api/endpoint';
import type { getReading } from '@core/api/readings';

export type ReadingDetail = ResponseOf<typeof getReading>;
