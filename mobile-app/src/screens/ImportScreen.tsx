import type { Tariff } from '@core/api/tariffs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreviewDetails } from '@/components/import/PreviewDetails';
import { Button, Card, EmptyState, QueryView, Screen, Select, Text } from '@/components/ui';

import { type Import, useImport } from '@/hooks/useImport';
import { useTariffs } from '@/hooks/useTariffs';
import { useLanguage } from '@/i18n/language';
import { openSection } from '@/lib/open-section';
import { shareImportTemplate } from '@/services/exports';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const tariffs = useTariffs();
  const inUse = tariffs.data?.filter(({ active }) => active) ?? [];
  const flow = useImport(inUse.length === 1 ? inUse[0]?.id : undefined);
  const preview = flow.preview.data;
  const count = preview && 'created' in preview ? preview.created + preview.mended : 0;

  return (
    <Screen
      title={t('importing.title')}
      section="import"
      footer={count > 0 && <Button label={t('importing.confirm', { count })} onPress={flow.confirm} />}
    >
      <QueryView query={tariffs}>
        {() =>
          flow.picked ? (
            <Preview flow={flow} tariffs={inUse} />
          ) : (
            <Start flow={flow} hasTariff={inUse.length > 0} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Start({ flow: { result, pick }, hasTariff }: { flow: Import; hasTariff: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!hasTariff) {
    return (
      <EmptyState icon={Tags} title={t('importing.needsTariff')} message={t('importing.needsTariffHint')}>
        <Button label={t('importing.toTariffs')} onPress={() => openSection('/tariffs')} />
      </EmptyState>
    );
  }
  if (result) {
    const { created, mended } = result;
    return (
      <EmptyState
        icon={CircleCheck}
        tone="good"
        title={t('importing.done')}
        message={t('importing.doneCounts', { created, mended })}
      >
        <Button label={t('importing.toCustomers')} onPress={() => openSection('/customers')} />
        <Button variant="quiet" label={t('importing.pickAgain')} onPress={pick} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={FileUp} title={t('importing.start')} message={t('importing.intro')}>
      <Button label={t('importing.pick')} onPress={pick} />
      <Button
        variant="quiet"
        label={t('importing.template')}
        onPress={() => shareImportTemplate(t('importing.templateFile'), language)}
      />
    </EmptyState>
  );
}

function Preview({ flow, tariffs }: { flow: Import; tariffs: Tariff[] }): ReactElement {
  const { t } = useTranslation();
  const { picked, options, setOptions, preview, pick } = flow;
  const sheets = preview.data?.sheets ?? [];
  return (
    <>
      <Card className="wide:flex-row wide:items-end">
        <Text variant="strong" numberOfLines={2} className="wide:flex-1 wide:self-center">
          {picked?.name}
        </Text>
        {sheets.length > 1 && (
          <Select
            className="wide:flex-1"
            label={t('importing.sheet')}
            options={[
              { value: '', label: t('importing.allSheets') },
              ...sheets.map((name) => ({ value: name, label: name })),
            ]}
            value={options.sheet ?? ''}
            onChange={(sheet) => setOptions({ sheet })}
          />
        )}
        {tariffs.length > 1 && (
          <Select
            className="wide:flex-1"
            label={t('importing.defaultTariff')}
            options={[
              { value: '', label: t('importing.noDefaultTariff') },
              ...tariffs.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={options.tariffId ?? ''}
            onChange={(tariffId) => setOptions({ tariffId })}
          />
        )}
        <Button compact variant="secondary" label={t('importing.pickAgain')} onPress={pick} />
      </Card>
      <QueryView query={preview}>{(data) => <PreviewDetails preview={data} />}</QueryView>
    </>
  );
}
