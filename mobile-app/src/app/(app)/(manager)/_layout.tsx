export { ManagerLayout as default } from '@/components/shell/AppLayout';
