export { CreateUtilityScreen as default } from '@/screens/CreateUtilityScreen';
