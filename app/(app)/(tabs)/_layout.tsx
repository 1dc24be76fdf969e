export { TabsLayout as default } from '@/features/tabs/TabsLayout';

export const unstable_settings = { anchor: 'items' };
