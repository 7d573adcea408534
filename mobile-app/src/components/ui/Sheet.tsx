import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { errorText } from '@/lib/error-text';

import { Button, IconButton } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

/** With less height than this, as above a keyboard, a pinned footer would leave no room for the fields. */
const ROOM_TO_PIN_FOOTER = 520;

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Something was typed, so closing asks first. */
  dirty?: boolean;
  /** Stays in view under the scrolling content: the buttons. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** A bottom sheet on a phone and a dialog on a wide screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, dirty = false, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const [room, setRoom] = useState(Infinity);
  const buttons = footer ? <View className="gap-2">{footer}</View> : null;
  const isPinned = room >= ROOM_TO_PIN_FOOTER;
  const close = (): void => (dirty ? setAsking(true) : onClose());
  useBrowserBack(close, dirty);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/50">
        <View
          className="flex-1 items-center justify-end wide:justify-center wide:pb-6"
          style={{ paddingTop: top + 24 }}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0 cursor-default" />
          <View
            className="w-full max-w-lg shrink rounded-t-3xl bg-white wide:rounded-3xl"
            style={{ paddingBottom: bottom }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-gutter pr-2 pt-3">
              <Text role="heading" aria-level={2} variant="amount" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={close} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-gutter pb-4 pt-1"
            >
              {children}
              {!isPinned && buttons}
            </ScrollView>
            {isPinned && buttons && <View className="px-gutter pb-gutter pt-1">{buttons}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      {asking && <DiscardDialog onConfirm={onClose} onClose={() => setAsking(false)} />}
    </Modal>
  );
}

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The dialog closes when this is done. If it throws, the dialog stays and shows why. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, danger = false, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const [failure, setFailure] = useState<string | null>(null);
  const confirm = async (): Promise<void> => {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailure(errorText(error));
    }
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" message={failure} />
          <Button variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={confirm} />
          <Button variant="quiet" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text tone="slate">{message}</Text>
      {children}
    </Sheet>
  );
}

export function DiscardDialog(props: Pick<ConfirmDialogProps, 'onConfirm' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      danger
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}
