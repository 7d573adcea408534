import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';

import type { SlipSheetsProps } from './SlipSheets';

/** The slips in a frame of their own, so that only they are printed. */
export function SlipSheets({ page, printLabel }: SlipSheetsProps): ReactElement {
  const { t } = useTranslation();
  const frame = useRef<HTMLIFrameElement>(null);
  return (
    <>
      <Button icon={Printer} label={printLabel} onPress={() => frame.current?.contentWindow?.print()} />
      <View className="flex-1 rounded-card bg-white p-3">
        <iframe
          ref={frame}
          title={t('channels.slips.title')}
          srcDoc={page}
          sandbox="allow-same-origin allow-modals"
          style={{ flex: 1, border: 0 }}
        />
      </View>
    </>
  );
}
