import { DELETED_USER_NAME } from '@pitsplit/shared/server';
import { html } from './html';

/** States for users what `deleteAccount` erases and keeps. Change the two together. */
export const ACCOUNT_DELETION_GUIDE = html`
  <p class="summary">Deleting your PitSplit account takes effect at once and can’t be undone.</p>

  <section class="card glow">
    <h2>In the app</h2>
    <ol>
      <li>Open <strong>Profile</strong>.</li>
      <li>Tap <strong>Delete account</strong>, and check your open balances.</li>
      <li>Hold <strong>Delete forever</strong>.</li>
    </ol>
  </section>

  <h2>Without the app</h2>
  <p>
    Write to the contact below and ask for your account to be deleted. An account has no email
    address or phone number, so you will need your <strong>recovery code</strong> to show that it is
    yours. Removing the app from your phone doesn’t delete the account.
  </p>

  <h2>What is erased</h2>
  <ul>
    <li>Your name, payment details, settings, invite code, recovery code and sign-ins.</li>
    <li>Your friendships, garage, saved routes, scores and badges, and your guests’ names.</li>
    <li>Your Activity, and the list of players you blocked.</li>
    <li>
      The places, stops, route, note, car name and earlier versions of every lap that you logged.
    </li>
    <li>The titles and earlier versions of the costs that you added.</li>
    <li>
      The name, code, guests’ names and cost titles of a group with no other account left in it.
    </li>
    <li>
      Every lap, payment and balance outside groups that no other player with an account is part of.
    </li>
    <li>Your data on your phone, and on your other phones when they next connect.</li>
  </ul>

  <h2>What stays</h2>
  <p>
    Other players’ history and balances must still add up, so these stay for as long as one of those
    players has an account. They show <strong>${DELETED_USER_NAME}</strong> in place of your name.
  </p>
  <ul>
    <li>The times, distances, fuel figures and amounts of the laps and costs you shared.</li>
    <li>Payments and balances with you, which can still be marked paid.</li>
    <li>Your place in a group, with your balance there.</li>
    <li>What you did, in other players’ Activity.</li>
    <li>Laps that other players logged, with their places.</li>
  </ul>
  <p>
    The account’s random id and the time it was created stay on the server. Backups hold erased data
    until the operator expires them.
  </p>
`;
