export { ExportScreen as default } from '@/features/sheets/ExportScreen';
