#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
set -e

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [[ "$CONFIGURATION" != Debug && "$ENTRY_FILE" != index.js ]]; then
  echo "error: A release build starts from index.js, but ENTRY_FILE is $ENTRY_FILE. See docs/phone-builds.md." >&2
  exit 1
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
