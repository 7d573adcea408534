export { RunsScreen as default } from '@/screens/RunsScreen';
