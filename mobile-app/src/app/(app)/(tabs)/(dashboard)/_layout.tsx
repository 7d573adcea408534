export { DashboardLayout as default } from '@/components/dashboard/DashboardLayout';
