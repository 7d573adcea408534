import { type ArrearsAge, getReport, listArrears, ReportTable } from '@core/api/reports';
import { formatRupiah } from '@core/money';
import { periodOf } from '@core/period';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AGES, ReportFigures } from '@/components/reports/ReportFigures';
import { type SpanChoice, SpanPicker } from '@/components/reports/SpanPicker';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  List,
  ListRow,
  Pills,
  Screen,
  ScrollPage,
  Sheet,
  Skeleton,
  Text,
} from '@/components/ui';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useLanguage } from '@/i18n/language';
import { joinFacts } from '@/lib/join-facts';
import { customerName } from '@/lib/names';
import { spanOf } from '@/lib/report-span';
import { ApiError } from '@/services/api-error';
import { shareReport } from '@/services/exports';

const REFRESH_MS = 5000;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const isOnline = useOnline();
  const [choice, setChoice] = useState<SpanChoice>({ unit: 'month', back: 0 });
  const [age, setAge] = useState<ArrearsAge>('total');
  const [exporting, setExporting] = useState(false);

  const span = spanOf(choice.unit, format.today(), choice.back);
  const report = useApiQuery(getReport, { query: span }, { pollMs: REFRESH_MS });
  const debtors = usePagedQuery(listArrears, { query: { age } }, { pollMs: REFRESH_MS });

  const stamp = { day: span.from, month: periodOf(span.from), year: span.from.slice(0, 4) }[choice.unit];
  const label =
    choice.unit === 'year' ? stamp : choice.unit === 'day' ? format.day(stamp) : format.period(stamp);
  const picker = <SpanPicker value={choice} label={label} onChange={setChoice} />;
  // Money moves all day, so figures that cannot be refreshed are not shown at all.
  const error = report.error ?? (isOnline ? null : new ApiError('unreachable', 0));

  const share = async (table: ReportTable): Promise<void> => {
    const name = `${t(`reports.tables.${table}`).toLowerCase()}-${table === 'arrears' ? format.today() : stamp}`;
    await shareReport(name, table, span, language);
    setExporting(false);
  };

  return (
    <Screen
      title={t('common.sections.reports')}
      section="reports"
      scroll={false}
      action={<IconButton icon={Download} label={t('reports.export')} onPress={() => setExporting(true)} />}
    >
      {error ? (
        <ScrollPage>
          <ErrorState error={error} onRetry={() => Promise.all([report.refetch(), debtors.refetch()])} />
        </ScrollPage>
      ) : (
        <List
          query={debtors}
          keyOf={({ id }) => id}
          header={
            <>
              {picker}
              {report.data ? <ReportFigures report={report.data} /> : <Skeleton rows={4} />}
              <Pills
                label={t('reports.age')}
                options={(['total', ...AGES] as const).map((value) => ({
                  value,
                  label: t(`reports.ages.${value}`),
                }))}
                value={age}
                onChange={setAge}
              />
            </>
          }
          empty={<EmptyState icon={CircleCheck} tone="good" title={t('reports.noArrears')} />}
          renderItem={({ id, name, customerNo, address, arrears }) => (
            <ListRow
              testID="debtor"
              title={customerName(t, { name })}
              subtitle={joinFacts(customerNo, address)}
              trailing={<Text variant="strong">{formatRupiah(arrears[age])}</Text>}
              onPress={() => router.push(`/customers/${id}`)}
            />
          )}
        />
      )}
      {exporting && (
        <Sheet title={t('reports.export')} onClose={() => setExporting(false)}>
          {ReportTable.options.map((table) => (
            <Button
              key={table}
              variant="secondary"
              label={table === 'arrears' ? t('reports.arrears') : `${t(`reports.tables.${table}`)} ${label}`}
              onPress={() => share(table)}
            />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
