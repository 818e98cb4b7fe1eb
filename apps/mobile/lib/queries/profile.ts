import { getRegionDefaults, type RegionDefaults } from '@pitsplit/shared';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import type { DataSource } from '@/lib/session/account';
import { useAccount } from '@/lib/session/AccountContext';
import * as api from '@/lib/api/generated';
import { getQueryKey } from '@/lib/sync/queryKeys';

export function getProfileQuery({ client }: DataSource) {
  return queryOptions({
    queryKey: getQueryKey('profile'),
    queryFn: async ({ signal }) => (await api.getProfile({ client, signal })).data,
  });
}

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
      account.queryClient.setQueryData(getProfileQuery(account).queryKey, data);
      void account.engine.requestSync();
    },
  });
}

export function useUpdateProfile() {
  return useProfileMutation(({ client }, body: api.UpdateProfileData['body']) =>
    api.updateProfile({ client, body }),
  );
}

export function useReplaceInviteCode() {
  return useProfileMutation(({ client }) => api.replaceInviteCode({ client }));
}
