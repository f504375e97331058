#!/usr/bin/env bash
# Checks the production entries as far as is possible without the iOS and Android SDKs.
set -euo pipefail
repository_root=$(cd "$(dirname "$0")/.." && pwd)
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1

max_bytecode_bytes=7500000
hermes_platform=linux64
[ "$(uname)" = Darwin ] && hermes_platform=osx
hermes_compiler="$repository_root/node_modules/hermes-compiler/hermesc/$hermes_platform-bin/hermesc"

exit_with_error() {
  echo "$1" >&2
  exit 1
}

node --test-reporter=spec "$repository_root/scripts/checkNativeProjects.mjs"

cd "$repository_root/apps/mobile"
for platform in ios android; do
  bundle="$output_directory/$platform.js"
  expo export:embed --platform "$platform" --dev false --entry-file "$PWD/index.tsx" \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map"
  if grep -q 'apps/mobile/dev/' "$bundle.map"; then
    exit_with_error "the $platform bundle contains a module from apps/mobile/dev"
  fi

  "$hermes_compiler" -w -O -emit-binary -output-source-map -out "$bundle.hbc" "$bundle"
  bytecode_bytes=$(wc -c <"$bundle.hbc")
  echo "$platform bytecode: $bytecode_bytes bytes"
  if ((bytecode_bytes > max_bytecode_bytes)); then
    exit_with_error "the $platform bytecode must have at most $max_bytecode_bytes bytes"
  fi
done

expo-modules-autolinking verify
node "$repository_root/node_modules/react-native/scripts/generate-codegen-artifacts.js" \
  -p . -t all -o "$output_directory/codegen" >"$output_directory/codegen.log"

server_packages=$(go -C "$repository_root/server" list -deps ./cmd/degul)
if grep 'degul.app/server/dev' <<<"$server_packages"; then
  exit_with_error 'the production binary contains a package from server/dev'
fi
