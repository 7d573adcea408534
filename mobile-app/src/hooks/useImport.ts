import { importCustomers, ImportRefusal, type ImportResult } from '@core/api/import';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Loadable } from '@/components/ui';
import { call } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { type PickedList, pickList } from '@/services/pick-list';
import { mutate } from '@/services/queries';

/** The server's view of a file: what importing it would do, or why it cannot be imported. */
export type ImportPreview = ImportResult | ImportRefusal;

type Options = { tariffId?: string; sheet?: string };

export type Import = {
  picked: PickedList | null;
  options: Options;
  setOptions: (changes: Options) => void;
  preview: Loadable<ImportPreview>;
  /** Set once the customers are saved. */
  result: ImportResult | null;
  pick: () => Promise<void>;
  confirm: () => Promise<void>;
};

function asRefusal(error: unknown): ImportRefusal {
  if (error instanceof ApiError && error.code === 'list_has_problems')
    return ImportRefusal.parse(error.details);
  throw error;
}

/** Pick, preview, confirm. `onlyTariffId` needs no choosing, since the utility has no other. */
export function useImport(onlyTariffId: string | undefined): Import {
  const [picked, setPicked] = useState<PickedList | null>(null);
  const [chosen, setChosen] = useState<Options>({});
  const [result, setResult] = useState<ImportResult | null>(null);
  const options = { tariffId: chosen.tariffId ?? onlyTariffId, sheet: chosen.sheet };

  const preview = useQuery({
    queryKey: ['import-preview', picked?.id, options],
    queryFn: picked
      ? ({ signal }): Promise<ImportPreview> =>
          call(importCustomers, {
            query: { preview: '1' },
            upload: options,
            file: picked.file,
            signal,
          }).catch(asRefusal)
      : skipToken,
    subscribed: useIsFocused(),
    // Each refresh is an upload, so it waits for a change, such as a tariff that was added.
    staleTime: Infinity,
  });

  return {
    picked,
    options,
    setOptions: (changes) => setChosen({ ...chosen, ...changes }),
    preview,
    result,
    async pick() {
      const list = await pickList();
      if (!list) return;
      setPicked(list);
      setChosen({ tariffId: chosen.tariffId });
      setResult(null);
    },
    async confirm() {
      if (!picked) return;
      setResult(await mutate(importCustomers, { upload: options, file: picked.file }));
      setPicked(null);
    },
  };
}
