import type { getDashboard } from '@core/api/dashboard';
import type { ResponseOf } from '@core/api/endpoint';
import { formatRupiah, formatWhole } from '@core/money';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatCard } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useNavigationSections';

// Cards share a row while their figures fit, and take a row each when they do not.
const SHARE = 'min-w-[45%] grow wide:min-w-64 wide:basis-0';

export function MonthFigures({ figures }: { figures: ResponseOf<typeof getDashboard> }): ReactElement {
  const { t } = useTranslation();
  const month = useFormat().period(figures.period);
  const compact = !useIsWide();
  const toReports = (): void => router.navigate('/reports');
  return (
    <View className="gap-3 wide:gap-4">
      <View className="flex-row flex-wrap gap-3 wide:gap-4">
        <StatCard
          className={compact ? 'w-full' : SHARE}
          icon={Banknote}
          label={t('dashboard.received')}
          value={formatRupiah(figures.paidTotal)}
          note={month}
          tone="teal"
          onPress={toReports}
        />
        <StatCard
          className={SHARE}
          compact={compact}
          icon={ReceiptText}
          label={t('dashboard.billed')}
          value={formatRupiah(figures.billedTotal)}
          note={month}
          onPress={toReports}
        />
        <StatCard
          className={SHARE}
          compact={compact}
          icon={Clock}
          label={t('dashboard.arrears')}
          value={formatRupiah(figures.arrearsTotal)}
          note={t('dashboard.beforeThisMonth')}
          tone={figures.arrearsTotal > 0 ? 'red' : 'ink'}
          onPress={toReports}
        />
      </View>
      <View className="flex-row gap-3 wide:gap-4">
        <StatCard
          className="flex-1"
          icon={Users}
          label={t('dashboard.activeCustomers')}
          value={formatWhole(figures.activeCustomers)}
          onPress={() => router.navigate('/customers')}
        />
        <StatCard
          className="flex-1"
          icon={MessageCircle}
          label={t('dashboard.unreadInbox')}
          value={formatWhole(figures.unreadInbox)}
          onPress={() => router.navigate('/inbox')}
        />
      </View>
    </View>
  );
}
