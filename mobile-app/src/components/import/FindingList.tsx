import type { ListPlace } from '@core/customer-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup } from '@/components/ui';
import { joinFacts } from '@/lib/join-facts';

const SHOWN_AT_FIRST = 8;

type FindingListProps = { findings: (ListPlace & { text: string })[]; testID: string };

/** Problems or remarks, each under the place in the file that it is about. */
export function FindingList({ findings, testID }: FindingListProps): ReactElement {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  const placeText = ({ sheet, row, column, letter }: ListPlace): string =>
    joinFacts(
      sheet && t('importing.place.sheet', { sheet }),
      row !== undefined && t('importing.place.row', { row }),
      letter && t('importing.place.column', { letter, column }),
    ) || t('importing.place.file');
  return (
    <>
      <RowGroup>
        {findings.slice(0, isWhole ? undefined : SHOWN_AT_FIRST).map((finding, at) => (
          <ListRow key={at} testID={testID} title={placeText(finding)} subtitle={finding.text} />
        ))}
      </RowGroup>
      {!isWhole && findings.length > SHOWN_AT_FIRST && (
        <Button variant="quiet" label={t('common.showMore')} onPress={() => setWhole(true)} />
      )}
    </>
  );
}
