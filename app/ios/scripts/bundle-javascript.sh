#!/bin/bash
# Runs inside React Native's with-environment.sh, which loads .xcode.env.local.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  # Debug builds load the dev entry from Metro.
  export SKIP_BUNDLING=1
elif [[ "$EXPO_PUBLIC_SERVER_URL" != https://* ]]; then
  echo "error: EXPO_PUBLIC_SERVER_URL must be an https:// URL, got '$EXPO_PUBLIC_SERVER_URL'." >&2
  exit 1
fi

# Metro resolves a relative ENTRY_FILE against the repository root.
ENTRY_FILE="$(cd "$PROJECT_DIR/.." && pwd -P)/index.js"
export ENTRY_FILE
export SOURCEMAP_FILE="$PROJECT_DIR/main.jsbundle.map"

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
