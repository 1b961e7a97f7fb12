#!/usr/bin/env bash
# Usage: in-root.sh FOLDER COMMAND...
# Runs COMMAND in the root that get-swift.sh made, with the current folder in its usual place. The mounts are private.
set -euo pipefail

flags=(--mount)
[ "$(id -u)" = 0 ] || flags+=(--map-root-user)

exec unshare "${flags[@]}" bash -euc '
  root=$1
  shift
  mkdir -p "$root$PWD"
  for folder in /dev /proc "$PWD"; do mount --rbind "$folder" "$root$folder"; done
  exec /usr/sbin/chroot "$root" /usr/bin/env -i -C "$PWD" HOME=/tmp PATH=/usr/libexec/swift/bin:/usr/bin "$@"
' in-root "$@"
