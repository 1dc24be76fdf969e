export { OrganisationsScreen as default } from '@/features/account/OrganisationsScreen';
