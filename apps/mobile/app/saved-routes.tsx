export { SavedRoutesScreen as default } from '@/components/savedRoutes/SavedRoutesScreen';
