import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileUp from 'lucide-react-native/icons/file-up';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';

import type { common } from '@/i18n/common';

export type SectionName = keyof typeof common.sections;

export type Section = { name: SectionName; href: Href; icon: LucideIcon; managerOnly?: boolean };

/** The main screens, most used first. */
export const SECTIONS: Section[] = [
  { name: 'dashboard', href: '/', icon: House },
  { name: 'customers', href: '/customers', icon: Users },
  { name: 'inbox', href: '/inbox', icon: MessageCircle, managerOnly: true },
  { name: 'reports', href: '/reports', icon: ChartColumn, managerOnly: true },
  { name: 'runs', href: '/runs', icon: CalendarCheck, managerOnly: true },
  { name: 'tariffs', href: '/tariffs', icon: Tags, managerOnly: true },
  { name: 'officers', href: '/officers', icon: IdCard, managerOnly: true },
  { name: 'import', href: '/import', icon: FileUp, managerOnly: true },
  { name: 'sync', href: '/sync', icon: RefreshCw },
  { name: 'settings', href: '/settings', icon: Settings },
];

export const MORE: Section = { name: 'more', href: '/more', icon: Menu };
