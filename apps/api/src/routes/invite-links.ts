import { parseAnyInviteCode } from '@pitsplit/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MALFORMED_INVITE, renderInvite } from '../pages/invite';
import { renderPage, sendPage } from '../pages/layout';
import { PUBLIC_ROUTE } from '../plugins/authentication';

/** These routes are for browsers and operating systems, so the OpenAPI file omits them. */
const HIDDEN_ROUTE = { ...PUBLIC_ROUTE, hide: true };

/** The page behind an invite link, and the files that let such a link open the app directly. */
export const inviteLinkRoutes: FastifyPluginAsyncZod = async (app) => {
  const { config } = app;
  const { applicationId, appleTeamId, androidCertificateFingerprints } = config;

  app.get(
    '/invite/:code',
    { schema: { ...HIDDEN_ROUTE, params: z.object({ code: z.string() }) } },
    (request, reply) => {
      const result = parseAnyInviteCode(request.params.code);
      const page = result.ok
        ? renderPage('You’re invited', renderInvite(result.value, config), config, '../')
        : renderPage('Broken link', MALFORMED_INVITE, config, '../');
      return sendPage(reply.code(result.ok ? 200 : 404).header('x-robots-tag', 'noindex'), page);
    },
  );

  if (appleTeamId) {
    const appIDs = [`${appleTeamId}.${applicationId}`];
    app.get('/.well-known/apple-app-site-association', { schema: HIDDEN_ROUTE }, async () => ({
      applinks: { details: [{ appIDs, components: [{ '/': '/invite/*' }] }] },
    }));
  }

  if (androidCertificateFingerprints) {
    app.get('/.well-known/assetlinks.json', { schema: HIDDEN_ROUTE }, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: applicationId,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
};
