import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { MORE, type Section, SECTIONS } from '@/constants/sections';
import { sizes } from '@/constants/theme';
import { sessionStore } from '@/services/session-store';

const BAR_PLACES = 5;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

/** The sections that this role has: those in the sidebar or bottom bar, and those that a phone keeps under More. */
export function useNavigationSections(): { shown: Section[]; underMore: Section[] } {
  const isManager = useStore(sessionStore, ({ me }) => me?.user.role === 'manager');
  const isWide = useIsWide();
  const sections = SECTIONS.filter(({ managerOnly }) => isManager || !managerOnly);
  if (isWide || sections.length <= BAR_PLACES) return { shown: sections, underMore: [] };
  return { shown: [...sections.slice(0, BAR_PLACES - 1), MORE], underMore: sections.slice(BAR_PLACES - 1) };
}
