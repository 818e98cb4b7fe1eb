import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ACCOUNT_DELETION_GUIDE } from '../pages/account-deletion';
import { renderPage, sendPage } from '../pages/layout';
import { PRIVACY_POLICY } from '../pages/privacy-policy';
import { PUBLIC_ROUTE } from '../plugins/authentication';
import { supportSchema } from '../schemas/support';

const PAGES = [
  { path: '/privacy', title: 'Privacy policy', content: PRIVACY_POLICY },
  { path: '/account-deletion', title: 'Delete your account', content: ACCOUNT_DELETION_GUIDE },
];

export const supportRoutes: FastifyPluginAsyncZod = async (app) => {
  const { operatorName = null, supportContact = null } = app.config;

  app.get(
    '/support',
    { schema: { operationId: 'getSupport', response: { 200: supportSchema } } },
    async () => ({ operatorName, supportContact }),
  );

  for (const { path, title, content } of PAGES) {
    const page = renderPage(title, content, app.config);
    // The pages are for browsers, so the OpenAPI file and the app's generated client omit them.
    app.get(path, { schema: { ...PUBLIC_ROUTE, hide: true } }, (_request, reply) =>
      sendPage(reply, page),
    );
  }
};
