export { CustomersScreen as default } from '@/screens/CustomersScreen';
