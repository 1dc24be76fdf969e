export { ImportScreen as default } from '@/features/sheets/ImportScreen';
