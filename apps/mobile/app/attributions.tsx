export { AttributionsScreen as default } from '@/components/profile/AttributionsScreen';
