import type { ImportRefusal, ImportResult } from '@core/api/import';
import type { ListColumn } from '@core/customer-list';
import { formatRupiah, formatWhole } from '@core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Columns, KeyValue, ListRow, Notice, RowGroup, Section } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { ImportPreview } from '@/hooks/useImport';

import { FindingList } from './FindingList';

export function PreviewDetails({ preview }: { preview: ImportPreview }): ReactElement {
  return (
    <Columns
      first={'rows' in preview ? <Problems {...preview} /> : <Outcome {...preview} />}
      second={preview.columns.length > 0 && <ColumnList columns={preview.columns} />}
    />
  );
}

function Problems({ rows, problemCount }: ImportRefusal): ReactElement {
  const { t } = useTranslation();
  const findings = rows.map((problem) => {
    const { code, value = '', other = '', field } = problem;
    const replace = { value, other, field: field ? t(`importing.fields.${field}`) : '' };
    return { ...problem, text: t(`importing.problems.${code}`, { replace }) };
  });
  return (
    <>
      <Notice
        tone="danger"
        title={t('importing.problemCount', { count: problemCount })}
        message={t('errors.list_has_problems')}
      />
      <FindingList findings={findings} testID="import-problem" />
    </>
  );
}

function Outcome({ created, mended, kept, totalDebt, firstPeriod, notices }: ImportResult): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const findings = notices.map((notice) => ({
    ...notice,
    text: t(`importing.notices.${notice.code}`, { replace: { value: notice.value, amount: notice.amount } }),
  }));
  return (
    <>
      <Card testID="import-outcome">
        <KeyValue strong label={t('importing.created')} value={formatWhole(created)} />
        {mended > 0 && <KeyValue label={t('importing.mended')} value={formatWhole(mended)} />}
        {kept > 0 && <KeyValue label={t('importing.kept')} value={formatWhole(kept)} />}
        <KeyValue label={t('importing.totalDebt')} value={formatRupiah(totalDebt)} />
        <KeyValue label={t('importing.firstPeriod')} value={format.period(firstPeriod)} />
      </Card>
      <Notice message={created + mended === 0 ? t('importing.nothingNew') : null} />
      {findings.length > 0 && (
        <Section title={t('importing.check')}>
          <FindingList findings={findings} testID="import-notice" />
        </Section>
      )}
    </>
  );
}

function ColumnList({ columns }: { columns: ListColumn[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('importing.columns')}>
      <RowGroup>
        {columns.map(({ letter, heading, field, example }, at) => (
          <ListRow
            key={at}
            testID="import-column"
            title={`${letter} · ${heading || t('importing.noHeading')}`}
            subtitle={example && t('importing.example', { example })}
            trailing={
              <Badge
                tone={field ? 'info' : 'neutral'}
                label={t(field ? `importing.fields.${field}` : 'importing.ignored')}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
