#!/bin/bash
set -e

export ENTRY_FILE=index.js
# metro.config.js extends Expo's configuration, which needs Expo's bundling command.
export CLI_PATH="$PROJECT_DIR/../node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed

# A debug build loads its JavaScript from Metro.
if [ "$CONFIGURATION" = Debug ]; then
  export SKIP_BUNDLING=1
fi

"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
