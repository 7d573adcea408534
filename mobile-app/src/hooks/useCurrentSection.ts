import { usePathname } from 'expo-router';

import { MORE, type SectionName, SECTIONS } from '@/constants/sections';
import { useNavigationSections } from '@/hooks/useNavigationSections';

const CUSTOMER_PAGES = ['bills', 'readings', 'receipts', 'collect'];

/** The entry of the navigation that the open screen belongs under. */
export function useCurrentSection(): SectionName {
  const [, first = ''] = usePathname().split('/');
  const { underMore } = useNavigationSections();
  if (CUSTOMER_PAGES.includes(first)) return 'customers';
  if (underMore.some(({ name }) => name === first)) return 'more';
  return [...SECTIONS, MORE].find(({ name }) => name === first)?.name ?? 'dashboard';
}
