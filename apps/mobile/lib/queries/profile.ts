import { getRegionDefaults, type RegionDefaults } from '@pitsplit/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import * as api from '@/lib/api/generated';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { useAccount } from '@/lib/session/AccountContext';
import { getProfileQuery, getRequestOptions, type DataSource } from '@/lib/sync/queries';
import { profileSchema } from '@/lib/sync/records';

export function useProfile() {
  return useQuery(getProfileQuery(useAccount()));
}

/** The user's distance unit and default currency, or the region's until the profile has loaded. */
export function usePreferences(): RegionDefaults {
  const { regionCode } = usePlatform();
  return useProfile().data ?? getRegionDefaults(regionCode);
}

function useProfileMutation<Variables = void>(
  sendRequest: (source: DataSource, variables: Variables) => Promise<{ data: api.Profile }>,
) {
  const account = useAccount();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(account, variables),
    onSuccess: ({ data }) => {
      account.queryClient.setQueryData(
        getProfileQuery(account).queryKey,
        profileSchema.parse(data),
      );
      void account.engine.requestPartialSync('profile');
    },
  });
}

export function useUpdateProfile() {
  return useProfileMutation((source, body: api.UpdateProfileData['body']) =>
    api.updateProfile({ ...getRequestOptions(source), body }),
  );
}

export function useReplaceInviteCode() {
  return useProfileMutation((source) => api.replaceInviteCode(getRequestOptions(source)));
}
