#!/usr/bin/env bash
# Runs a command in apps/watch with Swift on its PATH: scripts/swift.sh swift test
#
# Without an installed Swift, it uses Debian 13's open-source toolchain from a folder outside the
# checkout (SWIFT_ROOT), which it sets up the first time. That needs Debian and root.
set -euo pipefail

package="$(cd "$(dirname "$0")/../apps/watch" && pwd)"
root="${SWIFT_ROOT:-${XDG_CACHE_HOME:-$HOME/.cache}/gym-class-tracking/swift}"

if command -v swift >/dev/null; then
  cd "$package"
  exec "$@"
fi

if [[ $EUID -ne 0 ]] || ! command -v apt-get >/dev/null; then
  echo "Swift is not on PATH. Install Swift 6, or run this as root on Debian." >&2
  exit 1
fi

# Mounts are made in a private namespace, so they end with the command however it ends.
in_root() {
  unshare --mount bash -euc '
    root=$1 package=$2; shift 2
    mkdir -p "$root/watch"
    mount -t proc proc "$root/proc"
    mount --rbind /dev "$root/dev"
    mount --bind "$package" "$root/watch"
    exec chroot "$root" env --chdir=/watch HOME=/root TMPDIR=/tmp LC_ALL=C.UTF-8 \
      PATH=/usr/sbin:/usr/bin "$@"
  ' _ "$root" "$package" "$@"
}

debian_source() {
  apt-get indextargets --no-release-info --format '$(REPO_URI)' 'Component: main' |
    grep -E '/debian/?$' | sed -n 1p
}

set_up() {
  echo "Setting up Swift in $root (once; about 3 GB)." >&2
  local source
  source="$(debian_source)" || { echo "apt has no Debian source configured." >&2; exit 1; }
  command -v debootstrap >/dev/null || { apt-get update -qq; apt-get install -yqq debootstrap; }
  if [[ ! -e $root/.bootstrapped ]]; then
    unshare --mount debootstrap --variant=minbase trixie "$root" "$source"
    touch "$root/.bootstrapped"
  fi
  in_root dpkg --configure -a
  in_root apt-get update -qq
  in_root DEBIAN_FRONTEND=noninteractive apt-get install -yqq --no-install-recommends \
    swiftlang swiftlang-dev libc6-dev libstdc++-14-dev
  in_root apt-get clean
  touch "$root/.ready"
}

mkdir -p "$root"
(
  flock 9
  if [[ ! -e $root/.ready ]]; then set_up; fi
) 9>"$root.lock" >&2

in_root "$@"
