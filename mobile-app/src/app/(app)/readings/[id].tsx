export { ReadingScreen as default } from '@/screens/ReadingScreen';
