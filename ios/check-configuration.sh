# Xcode build phase: fails the build when the .env file would produce an app that cannot start.
set -eu

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"

require_value() {
  if ! grep -Eqs "^$1=[\"']?$2" "$env_file"; then
    echo "error: Set $1 to $3 in $env_file; see .env.example."
    exit 1
  fi
}

require_value GOOGLE_MAPS_IOS_API_KEY '[[:alnum:]]' 'a Google Maps key'
require_value API_URL 'https?://' 'an http or https URL'
if [ "$CONFIGURATION" = Release ]; then
  require_value API_URL 'https://' 'an https URL for a release build'
fi
