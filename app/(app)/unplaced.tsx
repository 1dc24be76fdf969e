export { UnplacedScreen as default } from '@/features/items/list/UnplacedScreen';
