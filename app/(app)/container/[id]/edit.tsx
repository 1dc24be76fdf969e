export { EditContainerScreen as default } from '@/features/storage/ContainerEditor';
