import { getRegionDefaults, LIMITS } from '@pitsplit/shared';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { Wordmark } from '@/components/arcade/Wordmark';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { PixelText } from '@/components/ui/PixelText';
import { Screen } from '@/components/ui/Screen';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { describeRequestError } from '@/lib/api/errorMessages';
import { useUpdateProfile } from '@/lib/queries/profile';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { useSession } from '@/lib/session/SessionProvider';
import { NamePreview } from './NamePreview';
import { SignOutNotice } from './SignOutNotice';
import { useDisplayNameForm } from './useDisplayNameForm';

/** Saving the name lifts the root navigator's guard, which replaces this screen with Home. */
export function NameEntryScreen() {
  const { regionCode } = usePlatform();
  const { signOutNotice } = useSession();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const isPreviewVisible = !isShortWindow || (signOutNotice === null && !isLargeText);
  const updateProfile = useUpdateProfile();
  const { control, submit, isSubmitting } = useDisplayNameForm({
    saveName: (displayName) =>
      updateProfile.mutateAsync({ displayName, ...getRegionDefaults(regionCode) }),
    describeError: describeRequestError,
  });
  const typedName = useWatch({ control, name: 'displayName' });

  return (
    <Screen
      title={<Wordmark />}
      showBack={false}
      footer={
        <>
          <Button label="Start" loading={isSubmitting} onPress={submit} />
          <Button
            variant="text"
            label="Continue with a recovery code"
            disabled={isSubmitting}
            onPress={() => router.push('/recovery')}
          />
        </>
      }
    >
      <SignOutNotice />
      {isPreviewVisible && <NamePreview name={typedName} />}
      <PixelText role="heading" size={16} tone="highlight" align="center" glow>
        Enter your name
      </PixelText>
      <FormTextField
        control={control}
        name="displayName"
        label="Player name"
        hint={`Up to ${LIMITS.displayNameLength} characters. Your friends see this name.`}
        font="pixel"
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
