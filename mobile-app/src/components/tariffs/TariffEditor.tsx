import { createTariff, type Tariff, TariffForm, updateTariff } from '@core/api/tariffs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Checkbox,
  Columns,
  goBack,
  LeaveGuard,
  MoneyField,
  Screen,
  Submit,
  TextField,
} from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { newId } from '@/lib/id';
import { toast } from '@/lib/toast';
import { mutate } from '@/services/queries';

import { BlockFields, type TypedBlock } from './BlockFields';
import { WorkedExample } from './WorkedExample';

type Typed = { id: string; name: string; adminFee: number | null; blocks: TypedBlock[]; active: boolean };

function blankTariff(): Typed {
  return {
    id: newId(),
    name: '',
    adminFee: null,
    blocks: [{ upToM3: null, pricePerM3: null }],
    active: true,
  };
}

export function TariffEditor({ tariff }: { tariff?: Tariff }): ReactElement {
  const { t } = useTranslation();

  const form = useForm({
    schema: TariffForm,
    initial: tariff ?? blankTariff(),
    onSubmit: async (prices, { id, active }) => {
      if (tariff) await mutate(updateTariff, { params: { id }, body: { ...prices, active } });
      else await mutate(createTariff, { body: { ...prices, id } });
      toast(t('common.saved'));
      goBack('/tariffs');
    },
  });
  return (
    <Screen
      title={t(tariff ? 'tariffs.edit' : 'tariffs.add')}
      parent="/tariffs"
      footer={<Submit form={form} />}
    >
      <Columns
        first={
          <>
            <Card>
              <TextField label={t('tariffs.name')} autoCapitalize="words" {...form.field('name')} />
              <MoneyField
                label={t('tariffs.adminFee')}
                hint={t('tariffs.adminFeeHint')}
                {...form.field('adminFee')}
              />
              {tariff && (
                <Checkbox
                  label={t('tariffs.active')}
                  hint={t('tariffs.activeHint')}
                  {...form.field('active')}
                />
              )}
            </Card>
            <BlockFields
              blocks={form.values.blocks}
              onChange={(blocks) => form.set({ blocks })}
              errorAt={form.errorAt}
            />
          </>
        }
        second={<WorkedExample typed={form.values} />}
      />
      <LeaveGuard {...form} />
    </Screen>
  );
}
