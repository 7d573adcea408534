import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, Text, TextField } from '@/components/ui';

import type { ActionName } from './ActionMenu';
import { EffectSubmit, type EffectSubmitProps } from './EffectSubmit';

type ActionSheetProps = Omit<EffectSubmitProps, 'submitLabel'> & {
  name: ActionName;
  onClose: () => void;
  children?: ReactNode;
};

/** A manager's action: what it is for, its fields, and its effect beside the save button. */
export function ActionSheet({ name, onClose, children, ...submit }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`actions.${name}.title`)}
      onClose={onClose}
      dirty={submit.action.form.dirty}
      footer={<EffectSubmit {...submit} />}
    >
      <Text variant="small" tone="slate">
        {t(`actions.${name}.about`)}.
      </Text>
      {children}
    </Sheet>
  );
}

export function ReasonField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactElement {
  const { t } = useTranslation();
  return <TextField label={t('actions.reason')} hint={t('actions.reasonHint')} {...props} />;
}
