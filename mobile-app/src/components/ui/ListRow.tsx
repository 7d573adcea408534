import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

type ListRowProps = {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle, side by side: badges, mostly. */
  children?: ReactNode;
  onPress?: () => void;
  /** Lines `trailing` up with that of neighbouring rows that can be pressed. */
  keepsChevronSpace?: boolean;
  testID?: string;
};

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, leading, trailing, children, onPress, testID } = props;
  const look = 'min-h-16 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="slate">
            {subtitle}
          </Text>
        ) : null}
        {Children.toArray(children).length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1.5">{children}</View>
        )}
      </View>
      {trailing ? <View className="items-end gap-1">{trailing}</View> : null}
      {(onPress || props.keepsChevronSpace) && (
        <View className="-mx-1.5 w-5">{onPress && <Icon as={ChevronRight} color="hint" />}</View>
      )}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} testID={testID} className={`${look} active:bg-teal-tint`}>
      {content}
    </Pressable>
  ) : (
    <View testID={testID} className={look}>
      {content}
    </View>
  );
}

/** A short run of rows on one card. Long ones belong in `List`. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
