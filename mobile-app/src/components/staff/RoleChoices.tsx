import type { Role } from '@core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '@/components/ui';

export function RoleChoices(props: { value: Role | null; onChange: (role: Role) => void }): ReactElement {
  const { t } = useTranslation();
  const options = (['officer', 'manager'] as const).map((value) => ({
    value,
    label: t(`common.roles.${value}`),
    hint: t(`accounts.staff.can.${value}`),
  }));
  return <Choices label={t('accounts.staff.role')} options={options} {...props} />;
}
