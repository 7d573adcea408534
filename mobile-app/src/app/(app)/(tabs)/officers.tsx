export { OfficersScreen as default } from '@/screens/OfficersScreen';
