export { ContainerEditor as default } from '@/features/storage/ContainerEditor';
