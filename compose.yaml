# Untested: this file has never been run.
# Copy .env.example to .env, and set PUBLIC_URL and POSTGRES_PASSWORD there.
services:
  api:
    build: .
    command: ["serve", "--live"]
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      NODE_ENV: production
      HOST: 0.0.0.0
      PORT: "3000"
      DATA_DIR: /data
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      DATABASE_URL: postgres://mood:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/mood
    # For a reverse proxy on this host, which ends TLS.
    ports: ["127.0.0.1:3000:3000"]
    volumes: ["data:/data"]
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: mood
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes: ["postgres:/var/lib/postgresql/data"]
    healthcheck:
      test: ["CMD", "pg_isready", "--host", "127.0.0.1", "--username", "mood"]
      interval: 5s
      retries: 12

volumes:
  data:
  postgres:
