import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RepriceSheet } from '@/components/actions/RepriceSheet';
import { TariffCard } from '@/components/tariffs/TariffCard';
import { Button, EmptyState, Notice, QueryView, Screen } from '@/components/ui';
import { useTariffs } from '@/hooks/useTariffs';

export function TariffsScreen(): ReactElement {
  const { t } = useTranslation();
  const tariffs = useTariffs();
  const [repricing, setRepricing] = useState(false);
  return (
    <Screen section="tariffs" title={t('tariffs.title')}>
      <Button
        className="wide:self-start"
        icon={Plus}
        label={t('tariffs.add')}
        onPress={() => router.navigate('/tariffs/new')}
      />
      <QueryView query={tariffs}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={Tags} title={t('tariffs.none')} message={t('tariffs.noneHint')} />
          ) : (
            <>
              <View className="gap-4 wide:flex-row wide:flex-wrap wide:justify-between">
                {items.map((tariff) => (
                  <TariffCard key={tariff.id} tariff={tariff} />
                ))}
              </View>
              <Notice message={t('tariffs.issuedKeepPrices')}>
                <Button
                  compact
                  variant="quiet"
                  className="self-start bg-white"
                  label={t('actions.reprice.title')}
                  onPress={() => setRepricing(true)}
                />
              </Notice>
            </>
          )
        }
      </QueryView>
      {repricing && <RepriceSheet onClose={() => setRepricing(false)} />}
    </Screen>
  );
}
