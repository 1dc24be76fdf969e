export { NewItemScreen as default } from '@/features/items/editor/screens';
