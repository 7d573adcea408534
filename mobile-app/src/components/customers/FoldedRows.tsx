import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, RowGroup, Text } from '@/components/ui';

const STEP = 12;

type FoldedRowsProps<Item> = {
  items: Item[];
  first: number;
  renderItem: (item: Item) => ReactElement;
  /** A row that stands for the folded ones, given the first of them. */
  renderRest?: (next: Item) => ReactNode;
  empty: string;
};

/** The newest few of a history that may run for years, and a button for a year more. */
export function FoldedRows<Item>({
  items,
  first,
  renderItem,
  renderRest,
  empty,
}: FoldedRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  const next = items[count];
  if (items.length === 0) {
    return (
      <Card>
        <Text tone="hint">{empty}</Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {items.slice(0, count).map(renderItem)}
      {next && renderRest?.(next)}
      {next && (
        <Button compact variant="quiet" label={t('common.showMore')} onPress={() => setCount(count + STEP)} />
      )}
    </RowGroup>
  );
}
