export { NewGroupScreen as default } from '@/components/groups/form/NewGroupScreen';
