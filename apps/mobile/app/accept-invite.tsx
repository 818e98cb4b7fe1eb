export { AcceptInviteScreen as default } from '@/components/invites/AcceptInviteScreen';
