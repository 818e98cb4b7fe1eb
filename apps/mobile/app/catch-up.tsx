export { CatchUpScreen as default } from '@/components/catchUp/CatchUpScreen';
