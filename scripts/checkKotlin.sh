#!/usr/bin/env bash
# Compiles and tests the Kotlin classes that have no Android imports, and lints every Kotlin file.
# Requires kotlinc, java and ktlint on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

module_directory=modules/fairtime-android
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

# React Native 0.86 builds with Kotlin 2.1.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -include-runtime \
  -d "$output_directory/tests.jar" \
  "$module_directory/android/src/main/java/app/fairtime/blocking/decision" \
  "$module_directory/test"
java -jar "$output_directory/tests.jar"

ktlint --relative 'modules/**/*.kt'
