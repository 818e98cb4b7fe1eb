import { CLAIM_CODE_LENGTH, INVITE_CODE_LENGTH, JOIN_CODE_LENGTH } from '@pitsplit/shared';
import type { Config } from '../config';
import { html, type Html } from './html';

type StoreUrls = Pick<Config, 'appStoreUrl' | 'playStoreUrl'>;

const SUMMARIES_BY_CODE_LENGTH: Record<number, string> = {
  [INVITE_CODE_LENGTH]: 'A friend wants to split the cost of driving with you.',
  [JOIN_CODE_LENGTH]: 'Join a road trip or a carpool, and see who owes what.',
  [CLAIM_CODE_LENGTH]: 'You rode along as a guest. Take over your laps and your balance.',
};

export const MALFORMED_INVITE = html`<p class="summary">
  Part of this link is missing or mistyped. Ask whoever invited you to send it again.
</p>`;

/** A tile for each character, or for each four characters of a claim code. */
function renderCode(code: string): Html {
  const isLong = code.length === CLAIM_CODE_LENGTH;
  const parts = code.match(isLong ? /.{4}/g : /./g) ?? [];
  const tiles = parts.map((part) => html`<span>${part}</span>`);
  return html`<p class="code ${isLong ? 'long' : ''}" translate="no">${tiles}</p>`;
}

function renderStoreLinks({ appStoreUrl, playStoreUrl }: StoreUrls): Html | Html[] {
  const links = [
    { name: 'App Store', url: appStoreUrl },
    { name: 'Google Play', url: playStoreUrl },
  ].flatMap(({ name, url }) =>
    url ? html`<a class="button" href="${url}" rel="noreferrer">${name}</a>` : [],
  );
  return links.length > 0 ? links : html`<p>Ask whoever invited you where to get it.</p>`;
}

/** Depends only on the text of `code`, so the page reveals neither its owner nor its validity. */
export function renderInvite(code: string, storeUrls: StoreUrls): Html {
  return html`
    <p class="summary">${SUMMARIES_BY_CODE_LENGTH[code.length] ?? ''}</p>

    <section class="card glow">
      <h2>Invite code</h2>
      ${renderCode(code)}
      <a class="button filled" href="pitsplit://invite/${code}">Open in PitSplit</a>
    </section>

    <h2>No app yet?</h2>
    <p>
      Install PitSplit, then open this link again. Or tap <strong>Add a friend</strong> in the app
      and enter the code. All you need is a name.
    </p>
    ${renderStoreLinks(storeUrls)}
  `;
}
