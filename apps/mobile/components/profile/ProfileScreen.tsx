import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { LoadError } from '@/components/sync/LoadError';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard } from '@/components/ui/Skeleton';
import { useProfile } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { InviteSection } from './InviteSection';
import { PaymentSection } from './PaymentSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';

function IdentitySections() {
  const { data: profile, error } = useProfile();
  if (!profile) return error ? <LoadError compact error={error} /> : <SkeletonCard height={230} />;
  return (
    <>
      <ConnectionNotice />
      <ProfileCard profile={profile} />
      <InviteSection />
      <PaymentSection paymentDetails={profile.paymentDetails} />
    </>
  );
}

export function ProfileScreen() {
  const { engine } = useAccount();
  return (
    <Screen title="Profile" onRefresh={engine.requestSync}>
      <IdentitySections />
      <PreferencesSection />
      <DataSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
