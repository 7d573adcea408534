export { RootLayout as default, CrashScreen as ErrorBoundary } from '@/components/shell/RootLayout';
