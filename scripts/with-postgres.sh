#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL cluster on loopback.
# If the variable is already set, that server is used instead.
set -euo pipefail
[ -z "${TEST_DATABASE_URL:-}" ] || exec "$@"

bin=$(pg_config --bindir 2>/dev/null || true)
[ -x "$bin/initdb" ] || bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
[ -x "$bin/initdb" ] || { echo 'Install PostgreSQL, or set TEST_DATABASE_URL.' >&2; exit 1; }

folder=$(mktemp -d)
as_owner=()
if [ "$(id -u)" = 0 ]; then
  # PostgreSQL refuses to run as root.
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$folder" && ${as_owner[@]+"${as_owner[@]}"} "$bin/$1" "${@:2}" >/dev/null); }
trap 'postgres_tool pg_ctl -D data -m immediate stop || true; rm -rf "$folder"' EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
postgres_tool initdb -D data -U postgres -A trust -E UTF8 --no-locale --no-sync
postgres_tool pg_ctl -D data -l log -w start \
  -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=300 -c shared_buffers=512MB -c max_wal_size=4GB"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
