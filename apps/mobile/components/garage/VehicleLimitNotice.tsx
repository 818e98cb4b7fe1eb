import { LIMITS } from '@pitsplit/shared';
import { Notice } from '@/components/ui/Notice';

export function VehicleLimitNotice() {
  return (
    <Notice
      kind="warning"
      message={`Your garage is full at ${LIMITS.vehicles} cars. Delete one to add another.`}
    />
  );
}
