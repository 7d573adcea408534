import Ban from 'lucide-react-native/icons/ban';
import Calculator from 'lucide-react-native/icons/calculator';
import Eraser from 'lucide-react-native/icons/eraser';
import Gauge from 'lucide-react-native/icons/gauge';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Replace from 'lucide-react-native/icons/replace';
import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unplug from 'lucide-react-native/icons/unplug';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconDisc, ListRow, Sheet } from '@/components/ui';

export const ACTION_ICONS = {
  edit: Pencil,
  correct: Gauge,
  paperCash: ReceiptText,
  adjust: Scale,
  waive: Eraser,
  reverse: Undo2,
  refund: HandCoins,
  reprice: Calculator,
  void: Ban,
  meter_replace: Replace,
  disconnect: Unplug,
  reconnect: Plug,
  install: Wrench,
};

export type ActionName = keyof typeof ACTION_ICONS;

type ActionMenuProps<Name extends ActionName> = {
  /** Each action that the screen knows, and whether it applies now. */
  offered: Record<Name, boolean>;
  onChoose: (name: Name) => void;
};

/** The Manage button and its list. */
export function ActionMenu<Name extends ActionName>({
  offered,
  onChoose,
}: ActionMenuProps<Name>): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const names: ActionName[] = (Object.keys(offered) as Name[]).filter((name) => offered[name]);
  if (names.length === 0) return null;
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={SlidersHorizontal}
        label={t('actions.manage')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('actions.manage')} onClose={() => setOpen(false)}>
          <View className="-mx-4">
            {names.map((name) => (
              <ListRow
                key={name}
                leading={<IconDisc as={ACTION_ICONS[name]} />}
                title={t(`actions.${name}.title`)}
                subtitle={t(`actions.${name}.about`)}
                onPress={() => {
                  setOpen(false);
                  onChoose(name as Name);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
