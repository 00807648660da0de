#!/usr/bin/env bash
# Builds the release bundle of each platform and compiles it to Hermes bytecode, in build/bundles.
set -euo pipefail

output_directory=build/bundles
case "$(uname -s)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

mkdir -p "$output_directory"
for platform in android ios; do
  bundle="$output_directory/$platform.js"
  # These options match those of the Gradle and Xcode release builds.
  react-native bundle --platform "$platform" --entry-file index.js --dev false --minify false \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map"
  "$hermesc" -w -O -emit-binary -output-source-map -out "$output_directory/$platform.hbc" "$bundle"
  echo "$platform: $(wc -c <"$output_directory/$platform.hbc") bytes of Hermes bytecode"
done
