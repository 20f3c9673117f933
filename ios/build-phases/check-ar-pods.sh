#!/bin/bash
set -e

if [ "$PLATFORM_NAME" = iphoneos ] && ! grep -q ViroReact "$PODS_ROOT/Manifest.lock"; then
  echo "error: The pods were installed with RECTO_SIMULATOR=1 and omit AR. Run 'npm run ios:pods' before building for a device." >&2
  exit 1
fi
