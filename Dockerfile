# The full image has the compiler that better-sqlite3 needs where it has no prebuilt binary.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp
WORKDIR /app
RUN npm install /tmp/class-notes-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /app/node_modules /app/node_modules
RUN install -d -o node -g node /data
ENV PATH=/app/node_modules/.bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["class-notes"]
