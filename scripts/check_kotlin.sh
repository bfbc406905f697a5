#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the policy package, which imports nothing from Android.
set -euo pipefail
cd "$(dirname "$0")/.."

for program in ktlint kotlinc kotlin; do
    if ! command -v "$program" >/dev/null; then
        echo "check:kotlin requires $program on PATH" >&2
        exit 1
    fi
done

module_directory=modules/app-blocker
policy_directory=$module_directory/android/src/main/java/app/dawnpost/appblocker/policy
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative "modules/*/android/src/**/*.kt" "$module_directory/tests/*.kt"
# React Native builds with Kotlin 2.1.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -d "$output_directory" \
    "$policy_directory" "$module_directory/tests"
kotlin -classpath "$output_directory" app.dawnpost.appblocker.policy.TestRunnerKt
