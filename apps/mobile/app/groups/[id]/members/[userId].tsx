export { MemberScreen as default } from '@/components/groups/members/MemberScreen';
