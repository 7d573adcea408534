export { SlipsScreen as default } from '@/screens/SlipsScreen';
