import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, RowGroup, Screen } from '@/components/ui';
import { useNavigationSections } from '@/hooks/useNavigationSections';

/** The sections that do not fit in a phone's bottom bar. */
export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { underMore } = useNavigationSections();
  if (underMore.length === 0) return <Redirect href="/" />;
  return (
    <Screen section="more" title={t('common.sections.more')}>
      <RowGroup>
        {underMore.map(({ name, href, icon }) => (
          <ListRow
            key={name}
            title={t(`common.sections.${name}`)}
            leading={<IconDisc as={icon} />}
            onPress={() => router.navigate(href)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
