export { TariffsScreen as default } from '@/screens/TariffsScreen';
