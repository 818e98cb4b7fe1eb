import * as api from '@/lib/api/generated';
import type { GroupFormValues } from '@/lib/groups/groupForm';
import { useAccount } from '@/lib/session/AccountContext';

/** The changes to a group that need a connection. Each resolves once the ledger includes it. */
export function useGroupRequests(id: string) {
  const { client, engine } = useAccount();
  const options = { client, path: { id } };

  async function sendRequest(request: Promise<unknown>): Promise<void> {
    try {
      await request;
    } finally {
      await engine.requestPartialSync('ledger');
    }
  }

  return {
    updateGroup: (body: Partial<GroupFormValues>) =>
      sendRequest(api.updateGroup({ ...options, body })),
    replaceJoinCode: () => sendRequest(api.replaceJoinCode(options)),
    addMember: (userId: string) =>
      sendRequest(api.addGroupMember({ ...options, body: { userId } })),
    /** `onRemoved` runs before the ledger drops the member, in time to close their screen. */
    removeMember: (userId: string, onRemoved: () => void) =>
      sendRequest(api.removeGroupMember({ client, path: { id, userId } }).then(onRemoved)),
    setArchived: (isArchived: boolean) =>
      sendRequest(isArchived ? api.archiveGroup(options) : api.unarchiveGroup(options)),
  };
}
