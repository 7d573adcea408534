export { MeterReadingScreen as default } from '@/screens/MeterReadingScreen';
