export { TutorialEditor as default } from '@/features/tutorials/TutorialEditor';
