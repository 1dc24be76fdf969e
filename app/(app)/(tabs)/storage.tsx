export { StorageScreen as default } from '@/features/storage/StorageScreen';
