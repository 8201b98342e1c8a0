# Build from the repository root: docker build --file backend/Dockerfile --tag doughkeep-backend .
# The base is Debian because ONNX Runtime's prebuilt library needs glibc.
FROM node:20-bookworm-slim

ENV NODE_ENV=production
WORKDIR /srv/doughkeep

COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY backend/package.json backend/
RUN npm ci --omit=dev --workspace core --workspace backend && npm cache clean --force

COPY core core
COPY backend backend

USER node
EXPOSE 3000
# Node runs without npm in front of it, so that it receives SIGTERM.
CMD ["node", "backend/index.js"]
