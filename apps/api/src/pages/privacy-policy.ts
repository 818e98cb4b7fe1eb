import { WRONG_CODE_LIMITS } from '../limits';
import { html } from './html';

/** States for users what docs/privacy.md states for operators. Change the two together. */
export const PRIVACY_POLICY = html`
  <p class="summary">
    PitSplit stores what it needs to split the cost of your laps. It asks for no email address,
    phone number or password, and it has no ads or trackers.
  </p>

  <h2>What the server stores</h2>
  <ul>
    <li>
      <strong>Your account:</strong> your player name, invite code, friends, distance unit and
      currency, when you joined, and what you write under “How to pay me”. Your sign-ins and
      recovery codes are stored in a scrambled form that can’t be read back.
    </li>
    <li>
      <strong>Laps:</strong> the start, stops, destination and route, the time, car, price, costs
      and note, and the crew with their shares. An edit keeps the earlier version.
    </li>
    <li>
      <strong>Groups:</strong> the name, code and members, and each cost with its title and split.
    </li>
    <li><strong>Payments and balances,</strong> with a record of each change to a balance.</li>
    <li><strong>Your garage and saved routes,</strong> with the prices you entered.</li>
    <li><strong>Guests:</strong> the names you give them.</li>
    <li><strong>Your Activity</strong> and how far you have read it, and the players you block.</li>
    <li><strong>Scores:</strong> your distance, laps, spend and badges.</li>
    <li>
      <strong>A receipt for each change you send,</strong> accepted or refused, so that none is
      counted twice.
    </li>
  </ul>

  <h2>Who sees it</h2>
  <ul>
    <li><strong>Friends</strong> see your name, and your distance, lap and spend totals.</li>
    <li>
      <strong>A lap’s crew</strong> sees the whole lap, its places, stops and note included, and the
      names of everyone on it. Someone who is taken off a lap keeps the version they were on.
    </li>
    <li>
      <strong>A group’s members</strong> see all of its laps, costs, payments and balances, earlier
      ones included. Anyone with its code can join. Someone who leaves keeps only the laps they were
      on.
    </li>
    <li>
      <strong>Any other payment or balance</strong> is shown to the two players it is between, and
      for a guest to the player who added them.
    </li>
    <li>
      <strong>Whoever takes over a guest</strong> gets that guest’s laps, payments and balances.
      Anyone with the link can, and sees the balances first.
    </li>
    <li>
      <strong>“How to pay me”</strong> is shown to your friends, the members of your groups, and
      anyone who owes you.
    </li>
    <li>
      <strong>Only you</strong> see your garage, saved routes, badges, Activity and blocked players
      in the app. A player you block isn’t told.
    </li>
    <li><strong>The operator</strong> of this server has access to its database.</li>
  </ul>

  <h2>Location and maps</h2>
  <p>
    The app reads your position only when you tap “Use my location”. That position, your place
    searches and your route requests go to the operator’s map servers. A place is saved only as part
    of a lap or saved route, and a route stays in the server’s memory for up to a day.
  </p>
  <p>
    A map on a lap loads from Apple on an iPhone and from Google on Android, so they learn which
    area is shown.
  </p>

  <h2>Your IP address</h2>
  <p>
    The server uses your IP address to limit abuse. Wrong codes are counted for
    ${WRONG_CODE_LIMITS.windowMinutes} minutes, under a scrambled form of it. PitSplit’s own log
    holds the kind of each request and its result, without addresses, names or places. The
    operator’s network and map servers may keep logs of their own.
  </p>

  <h2>On your phone</h2>
  <p>
    Your sign-in is in the phone’s secure storage. The app also keeps a copy of your ledger, recent
    places and unsent changes, so that it works offline.
  </p>

  <h2>Keeping and deleting</h2>
  <p>
    Your data stays until you delete your account. A lap, cost, car, route or guest that you delete
    is marked as deleted and stays stored, so that history still adds up.
  </p>
  <p>
    <strong>Profile → Export CSV</strong> gives you every lap, cost and payment. You can
    <a href="account-deletion">delete your account</a> at any time.
  </p>
`;
