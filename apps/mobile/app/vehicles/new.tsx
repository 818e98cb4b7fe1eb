export { VehicleFormScreen as default } from '@/components/garage/VehicleFormScreen';
