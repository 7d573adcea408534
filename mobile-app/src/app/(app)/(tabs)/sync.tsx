export { SyncQueueScreen as default } from '@/screens/SyncQueueScreen';
