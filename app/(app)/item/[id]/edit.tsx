export { EditItemScreen as default } from '@/features/items/editor/screens';
