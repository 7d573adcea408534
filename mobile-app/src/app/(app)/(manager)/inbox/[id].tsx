export { InboxMessageScreen as default } from '@/screens/InboxMessageScreen';
