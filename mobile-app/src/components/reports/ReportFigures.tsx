import type { Report } from '@core/api/reports';
import { formatRupiah } from '@core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Columns,
  Divider,
  KeyValue,
  ListRow,
  RowGroup,
  Section,
  StatCard,
  Text,
} from '@/components/ui';

import { MoneyChart } from './MoneyChart';

export const AGES = ['oneMonth', 'twoMonths', 'threeOrMore'] as const;

export function ReportFigures({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { billed, received, reversals, adjustments, refunds, series, byMethod, cashByStaff, arrears } =
    report;
  return (
    <View className="gap-4">
      <View className="flex-row flex-wrap gap-3">
        <StatCard
          compact
          className="min-w-[45%] grow"
          testID="billed"
          label={t('reports.billed')}
          value={formatRupiah(billed)}
        />
        <StatCard
          compact
          className="min-w-[45%] grow"
          testID="received"
          tone="teal"
          label={t('reports.received')}
          value={formatRupiah(received)}
          note={reversals > 0 ? t('reports.lessReversals', { reversals }) : undefined}
        />
      </View>
      {series.length > 1 && <MoneyChart report={report} />}
      <Columns
        first={
          <Section title={t('reports.byMethod')} testID="by-method">
            <RowGroup>
              {byMethod.map(({ method, ...takings }) => (
                <TakingsRow key={method} title={t(`common.methods.${method}`)} {...takings} />
              ))}
            </RowGroup>
          </Section>
        }
        second={
          <>
            <Section title={t('reports.cashByStaff')} testID="cash-by-staff">
              {cashByStaff.length === 0 ? (
                <Card>
                  <Text tone="slate">{t('reports.noCash')}</Text>
                </Card>
              ) : (
                <RowGroup>
                  {cashByStaff.map(({ userId, name, ...takings }) => (
                    <TakingsRow key={userId} title={name ?? t('common.formerOfficer')} {...takings} />
                  ))}
                </RowGroup>
              )}
            </Section>
            <Section title={t('reports.other')} testID="other-entries">
              <Card>
                <KeyValue label={t('reports.adjustments')} value={formatRupiah(adjustments)} />
                {refunds !== 0 && <KeyValue label={t('reports.refunds')} value={formatRupiah(refunds)} />}
              </Card>
            </Section>
          </>
        }
      />
      <Section title={t('reports.arrears')} testID="arrears">
        <Card>
          {AGES.map((age) => (
            <KeyValue key={age} label={t(`reports.ages.${age}`)} value={formatRupiah(arrears[age])} />
          ))}
          <Divider />
          <KeyValue strong label={t('reports.arrearsTotal')} value={formatRupiah(arrears.total)} />
        </Card>
      </Section>
    </View>
  );
}

function TakingsRow({
  title,
  count,
  amount,
}: {
  title: string;
  count: number;
  amount: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title}
      subtitle={t('reports.payments', { count })}
      trailing={<Text variant="strong">{formatRupiah(amount)}</Text>}
    />
  );
}
