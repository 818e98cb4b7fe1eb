import type { FuelSource } from '@/lib/api/generated';

/** How each `fuelSource` is presented. */
export const GROUP_KINDS = {
  receipts: {
    label: 'Road trip',
    description: 'Fuel is counted from receipts: add each fill-up as a cost.',
    scene: 'mountains',
  },
  distance: {
    label: 'Carpool',
    description: 'Fuel is worked out for each lap from its distance and the car.',
    scene: 'city',
  },
} as const satisfies Record<FuelSource, object>;
