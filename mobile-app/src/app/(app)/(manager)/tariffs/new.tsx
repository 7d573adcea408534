export { TariffEditScreen as default } from '@/screens/TariffEditScreen';
