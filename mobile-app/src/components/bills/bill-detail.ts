import type { getBill } from '@core/api/bills';
import type { ResponseOf } from '@core/api/endpoint';

export type BillDetail = ResponseOf<typeof getBill>;
