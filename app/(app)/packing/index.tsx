export { PackingListsScreen as default } from '@/features/packing/PackingListsScreen';
