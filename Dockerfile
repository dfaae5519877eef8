FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && mkdir /package && npm pack --pack-destination /package

FROM node:22-bookworm-slim
# psql is for the console.
RUN apt-get update \
  && apt-get install -y --no-install-recommends postgresql-client \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /package /package
RUN npm install --global /package/*.tgz && npm cache clean --force

USER node
WORKDIR /home/node
ENV HOST=0.0.0.0 PORT=8080
EXPOSE 8080
ENTRYPOINT ["clinical-sample-collection"]
CMD ["serve"]
