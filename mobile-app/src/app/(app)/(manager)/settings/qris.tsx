export { QrisSetupScreen as default } from '@/screens/QrisSetupScreen';
