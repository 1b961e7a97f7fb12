#!/usr/bin/env bash
# Usage: get-swift.sh FOLDER
# Unpacks the open-source Swift toolchain of Debian 13 into FOLDER, from the machine's own Debian mirror.
# Debian 12 has no Swift and too old a libc for this one, so it gets a root of its own and the system stays untouched.
set -euo pipefail

root=$1
work=$root.part
. /etc/os-release
mirror=$(apt-get indextargets --no-release-info --format '$(REPO_URI)' "Release: $VERSION_CODENAME" | sed -n 1p)

rm -rf "$work"
mkdir -p "$work"/{lists/partial,cache/archives/partial,root/usr/{bin,lib,lib64,sbin},root/{dev,proc,tmp}}
touch "$work/status"
echo "deb [signed-by=/usr/share/keyrings/debian-archive-keyring.gpg] $mirror trixie main" >"$work/sources.list"

apt=(apt-get -qq -o "Dir::State::lists=$work/lists" -o "Dir::State::status=$work/status" -o "Dir::Cache=$work/cache"
  -o "Dir::Etc::sourcelist=$work/sources.list" -o Dir::Etc::sourceparts=- -o Debug::NoLocking=1
  -o "APT::Sandbox::User=$(id -un)" -o Acquire::Retries=3)
"${apt[@]}" update
"${apt[@]}" install --yes --download-only --no-install-recommends \
  swiftlang swiftlang-dev libc6-dev libstdc++-14-dev coreutils dash tzdata

for name in bin lib lib64 sbin; do ln -s "usr/$name" "$work/root/$name"; done
printf '%s\0' "$work"/cache/archives/*.deb |
  xargs -0 -P "$(nproc)" -I{} bash -o pipefail -c \
    'dpkg-deb --fsys-tarfile "$1" | tar -x --keep-directory-symlink -C "$2"' unpack {} "$work/root"

mv "$work/root" "$root"
rm -rf "$work"
