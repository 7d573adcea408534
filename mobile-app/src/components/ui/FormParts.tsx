import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Form } from '@/hooks/useForm';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

type SubmitProps = {
  form: Pick<Form<object>, 'failure' | 'busy' | 'submit' | 'dirty'>;
  submitLabel?: string;
  danger?: boolean;
  disabled?: boolean;
};

/** A form's save button, under the reason why the last try failed. */
export function Submit({ form, submitLabel, danger = false, disabled }: SubmitProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="danger" message={form.failure} />
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={submitLabel ?? t('common.save')}
        busy={form.busy}
        disabled={disabled}
        onPress={form.submit}
      />
    </>
  );
}

type FormSheetProps = SubmitProps & { title: string; onClose: () => void; children: ReactNode };

export function FormSheet({ title, onClose, children, ...submit }: FormSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} dirty={submit.form.dirty} footer={<Submit {...submit} />}>
      {children}
    </Sheet>
  );
}
