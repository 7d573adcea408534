import { type Href, router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBadge } from '@/components/round/SyncBadge';
import { DemoMark } from '@/components/shell/DemoMark';
import type { SectionName } from '@/constants/sections';
import { useNavigationSections } from '@/hooks/useNavigationSections';

import { IconButton } from './Button';
import { Text } from './Text';

const COLUMNS = {
  form: 'w-full max-w-form self-center px-gutter',
  page: 'w-full max-w-page self-center px-gutter wide:px-8',
};

/** A longer title is set smaller, so that a long name does not push the screen down. */
function titleSize({ length }: string, isMain: boolean): 'title' | 'amount' | 'heading' {
  if (length > 24) return 'heading';
  return isMain && length <= 18 ? 'title' : 'amount';
}

const ColumnContext = createContext(COLUMNS.page);

/** The classes that line content up under the screen's header, for parts that scroll on their own. */
export function usePageColumn(): string {
  return useContext(ColumnContext);
}

/** Goes back, or to `fallback` when the screen was opened straight from a link. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

type ScreenProps = {
  title: string;
  subtitle?: string;
  /** Set on a main screen: it shows the sync badge, and has no Back while the navigation lists it. */
  section?: SectionName;
  /** Where Back leads when there is no history. */
  parent?: Href;
  /** A compact button or icon button at the end of the header. */
  action?: ReactNode;
  /** Stays in view above the keyboard: the screen's main button. */
  footer?: ReactNode;
  width?: keyof typeof COLUMNS;
  /** False when the content scrolls by itself (`List`) or fills the screen. */
  scroll?: boolean;
  children: ReactNode;
};

export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, section, parent, action, footer, width = 'page', scroll = true, children } = props;
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const listed = useNavigationSections().shown.some(({ name }) => name === section);
  const column = COLUMNS[width];
  return (
    <ColumnContext value={column}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ground">
        <View className="flex-1" style={{ paddingTop: top, paddingBottom: section ? 0 : bottom }}>
          <View className={`${column} min-h-16 flex-row items-center gap-2 pb-2 pt-3 wide:pt-6`}>
            {!listed && (
              <View className="-ml-3">
                <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => goBack(parent)} />
              </View>
            )}
            <View className="flex-1">
              <Text role="heading" aria-level={1} variant={titleSize(title, listed)} numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? (
                <View className="flex-row items-center gap-2">
                  <Text variant="small" tone="slate" numberOfLines={2} className="shrink">
                    {subtitle}
                  </Text>
                  {section && <DemoMark />}
                </View>
              ) : null}
            </View>
            {section && !subtitle && <DemoMark />}
            {section && <SyncBadge />}
            {action}
          </View>
          {scroll ? <ScrollPage>{children}</ScrollPage> : <View className="flex-1">{children}</View>}
          {footer ? (
            <View className="border-t border-line bg-white py-3">
              <View className={column}>
                <View className={`gap-2 ${width === 'page' ? 'wide:w-96 wide:self-end' : ''}`}>{footer}</View>
              </View>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </ColumnContext>
  );
}

/** A screen's scrolling body. Dashboard tabs, which have no header of their own, use it directly. */
export function ScrollPage({ children }: { children: ReactNode }): ReactElement {
  const column = usePageColumn();
  return (
    <ScrollView
      tabIndex={0}
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${column} gap-4 pb-8 pt-2`}
    >
      {children}
    </ScrollView>
  );
}
