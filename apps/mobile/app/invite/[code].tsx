export { InviteLinkScreen as default } from '@/components/friends/InviteLinkScreen';
