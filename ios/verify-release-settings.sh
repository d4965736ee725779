#!/bin/sh
# Xcode runs this before it compiles the app.
set -e

[ "$CONFIGURATION" = "Release" ] || exit 0

case "$PAHIYA_API_URL" in
  https://?*) ;;
  *)
    echo "error: PAHIYA_API_URL must be an https:// URL in a release build, got '$PAHIYA_API_URL'" >&2
    exit 1
    ;;
esac

if [ -z "$PAHIYA_LINK_HOST" ]; then
  echo "error: A release build requires PAHIYA_LINK_HOST" >&2
  exit 1
fi
