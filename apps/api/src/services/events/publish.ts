import type { ServerEventType } from '@pitsplit/shared';
import { defineStatement, type Transaction } from '../../db/client';

export const EVENT_CHANNEL = 'pitsplit_events';

/** A NOTIFY payload must stay under 8000 bytes, and each id takes 40. */
const USERS_PER_NOTIFICATION = 150;

/** `sessions.revoked` stays on the server, where it closes the sockets of those sessions. */
type NotificationType = Exclude<ServerEventType, 'ready' | 'heartbeat'> | 'sessions.revoked';

export interface Notification {
  type: NotificationType;
  /** User ids, or session ids for `sessions.revoked`. */
  ids: string[];
}

/** `recipientsQuery` selects the recipients' ids, given the array `$2`. */
function definePublisher(name: string, recipientsQuery: string) {
  const notify = defineStatement<[type: NotificationType, ids: string[]]>(
    name,
    `select pg_notify(
       '${EVENT_CHANNEL}', json_build_object('type', $1::text, 'ids', json_agg(id))::text)
     from (select id, row_number() over () as position from (${recipientsQuery}) r (id)) numbered
     group by position / ${USERS_PER_NOTIFICATION}`,
  );
  return async (tx: Transaction, type: NotificationType, ids: string[]): Promise<void> => {
    await notify(tx, type, ids);
  };
}

export const publishToUsers = definePublisher('publish_to_users', 'select unnest($2::uuid[])');

/** To the friends of the given users, except those users themselves. */
export const publishToFriends = definePublisher(
  'publish_to_friends',
  'select distinct friend_id from user_friends where user_id = any($2) and friend_id <> all($2)',
);

/** To everyone who can see the names of the given users. */
export const publishToContacts = definePublisher(
  'publish_to_contacts',
  `select friend_id from user_friends where user_id = any($2)
   union select user_a from pair_trip_counts where user_b = any($2)
   union select user_b from pair_trip_counts where user_a = any($2)`,
);
