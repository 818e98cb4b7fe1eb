export { EditVehicleScreen as default } from '@/components/garage/EditVehicleScreen';
