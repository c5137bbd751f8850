# Untested: this image has never been built.
# Debian rather than Alpine, since the server's native modules are tested only with glibc.
FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN node scripts/prepare.js && npm pack --ignore-scripts --pack-destination /tmp
RUN npm install --global --prefix /opt/mood-events /tmp/mood-events-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/mood-events /opt/mood-events
ENV PATH=/opt/mood-events/bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["mood-events"]
CMD ["serve"]
