import { Helmet } from '@/components/arcade/Helmet';
import type { UserKind } from '@/lib/api/generated';

interface UserHelmetProps {
  userId: string;
  kind: UserKind;
  size?: number;
}

export function UserHelmet({ kind, ...helmetProps }: UserHelmetProps) {
  return <Helmet {...helmetProps} isGuest={kind === 'guest'} isDeleted={kind === 'deleted'} />;
}
