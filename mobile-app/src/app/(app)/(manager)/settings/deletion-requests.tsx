export { DeletionRequestsScreen as default } from '@/screens/DeletionRequestsScreen';
