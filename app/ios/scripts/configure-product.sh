#!/bin/bash
set -e

firebase_file=GoogleService-Info.plist
resource_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

# The operator's Firebase file is optional, so it is not a project resource.
rm -f "$resource_directory/$firebase_file"
if [[ -f "$PROJECT_DIR/$firebase_file" ]]; then
  cp "$PROJECT_DIR/$firebase_file" "$resource_directory/"
fi

# Only debug builds may use HTTP, for Metro and the development server.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
