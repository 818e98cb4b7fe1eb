# The build context is the repository root, because the server bundles packages/shared:
#   docker build --file apps/api/Dockerfile --tag pitsplit-api .
ARG NODE_VERSION=24

FROM node:${NODE_VERSION}-slim AS build
WORKDIR /source/apps/api
COPY packages/shared/package.json /source/packages/shared/
COPY apps/api/package.json apps/api/package-lock.json ./
RUN npm ci
COPY tsconfig.base.json /source/
COPY packages/shared /source/packages/shared
COPY apps/api ./
RUN npm run build && npm prune --omit=dev

FROM node:${NODE_VERSION}-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app
COPY --from=build /source/apps/api/package.json ./
COPY --from=build /source/apps/api/node_modules node_modules
COPY --from=build /source/apps/api/migrations migrations
COPY --from=build /source/apps/api/dist dist
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
# TRUST_PROXY is required, because a proxy does not reach a container from loopback, the default.
# `exec` makes Node the main process, so that it receives SIGTERM itself.
CMD ["sh", "-c", ": ${TRUST_PROXY:?must name the addresses of the reverse proxy, or be false}; exec node --max-old-space-size=512 dist/server.js"]
