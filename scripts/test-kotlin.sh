#!/usr/bin/env bash
# Compiles each modules/*/android/src/test/**/<Name>Test.kt with its subject, <Name>.kt, and runs
# the tests on the JVM. Needs kotlinc and JUnit 4, but no Android SDK.
set -euo pipefail
shopt -s globstar nullglob
cd "$(dirname "$0")/.."

classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

source_files=()
test_classes=()
for test_file in modules/*/android/src/test/java/**/*Test.kt; do
  subject_file=${test_file/\/src\/test\//\/src\/main\/}
  source_files+=("$test_file" "${subject_file%Test.kt}.kt")
  class_path=${test_file#*/src/test/java/}
  class_path=${class_path%.kt}
  test_classes+=("${class_path//\//.}")
done
for resource_directory in modules/*/android/src/test/resources; do
  classpath+=":$resource_directory"
done

# React Native's Gradle build compiles with Kotlin 2.2.
kotlinc -Werror -language-version 2.2 -api-version 2.2 -classpath "$classpath" \
  -d "$output_directory" "${source_files[@]}"
kotlin -classpath "$output_directory:$classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
