export { PackingScanScreen as default } from '@/features/packing/PackingScanScreen';
