export { MembersScreen as default } from '@/components/groups/members/MembersScreen';
