export { SectionsLayout as default } from '@/components/shell/SectionsLayout';
