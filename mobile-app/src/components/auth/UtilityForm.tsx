import { createUtility } from '@core/api/accounts';
import { addMonths, dayOf, periodOf, periodRange } from '@core/period';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MoneyField, Notice, NumberField, Select, Submit, TextField } from '@/components/ui';
import { typedNumber, useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { newId } from '@/lib/id';
import { call } from '@/services/api';
import { now } from '@/services/server-store';
import { refreshSession } from '@/services/session';
import type { Me } from '@/services/session-store';

import { AuthFrame } from './AuthFrame';

const ZONES = [
  { value: 'Asia/Jakarta', part: 'west' },
  { value: 'Asia/Makassar', part: 'central' },
  { value: 'Asia/Jayapura', part: 'east' },
] as const;

export function UtilityForm({ me, onBack }: { me: Me; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const timezone: string = ZONES.find(({ value }) => value === deviceZone)?.value ?? ZONES[0].value;
  const thisMonth = periodOf(dayOf(now(), timezone));
  const form = useForm({
    schema: createUtility.body,
    initial: {
      id: newId(),
      name: '',
      managerName: me.user.name,
      timezone,
      firstPeriod: thisMonth,
      dueDay: typedNumber(20),
      latePenalty: typedNumber(0),
      setupCode: '',
    },
    onSubmit: (body) => call(createUtility, { body }).then(refreshSession),
  });
  const firstRun = `${addMonths(form.values.firstPeriod, 1)}-01`;
  return (
    <AuthFrame title={t('auth.utility.create')}>
      <TextField label={t('auth.utility.name')} hint={t('auth.utility.nameHint')} {...form.field('name')} />
      <TextField label={t('auth.utility.managerName')} autoComplete="name" {...form.field('managerName')} />
      <Select
        label={t('auth.utility.timezone')}
        options={ZONES.map(({ value, part }) => ({ value, label: t(`auth.utility.zones.${part}`) }))}
        {...form.field('timezone')}
      />
      <Select
        label={t('auth.utility.firstPeriod')}
        hint={t('auth.utility.firstPeriodHint', { day: format.day(firstRun) })}
        options={periodRange(thisMonth, addMonths(thisMonth, 3)).map((value) => ({
          value,
          label: format.period(value),
        }))}
        {...form.field('firstPeriod')}
      />
      <NumberField
        label={t('auth.utility.dueDay')}
        hint={t('auth.utility.dueDayHint')}
        {...form.field('dueDay')}
      />
      <MoneyField
        label={t('auth.utility.latePenalty')}
        hint={t('auth.utility.latePenaltyHint')}
        {...form.field('latePenalty')}
      />
      {me.needsSetupCode && (
        <TextField
          label={t('auth.utility.setupCode')}
          hint={t('auth.utility.setupCodeHint')}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('setupCode')}
        />
      )}
      <Notice message={t('auth.utility.fixed')} />
      <Submit form={form} submitLabel={t('auth.utility.create')} />
      <Button compact variant="quiet" label={t('common.back')} onPress={onBack} />
    </AuthFrame>
  );
}
