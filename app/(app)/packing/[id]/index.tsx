export { PackingListScreen as default } from '@/features/packing/PackingListScreen';
