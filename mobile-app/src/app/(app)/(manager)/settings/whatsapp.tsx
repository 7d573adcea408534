export { WhatsappSetupScreen as default } from '@/screens/WhatsappSetupScreen';
