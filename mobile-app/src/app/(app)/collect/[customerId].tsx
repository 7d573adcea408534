export { CollectPaymentScreen as default } from '@/screens/CollectPaymentScreen';
