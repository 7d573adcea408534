export { BillScreen as default } from '@/screens/BillScreen';
