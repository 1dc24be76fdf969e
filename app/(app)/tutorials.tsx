export { TutorialsScreen as default } from '@/features/tutorials/TutorialsScreen';
