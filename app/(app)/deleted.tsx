export { DeletedItemsScreen as default } from '@/features/items/list/DeletedItemsScreen';
