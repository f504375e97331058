#!/usr/bin/env bash
# Renders the app icons and splash screen logos from logo.svg. Needs rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/../apps/mobile"

android_resources=android/app/src/main/res
ios_assets=ios/Degul/Images.xcassets
# The background tokens of packages/theme.
light_background='#FAFAF8'
dark_background='#111512'

# Usage: render_logo LOGO_PIXELS CANVAS_PIXELS BACKGROUND OUTPUT_PATH [CONVERT_OPTION...]
render_logo() {
  local logo_pixels=$1 canvas_pixels=$2 background=$3 output_path=$4
  shift 4
  mkdir -p "$(dirname "$output_path")"
  rsvg-convert --width "$logo_pixels" assets/logo.svg |
    convert - -background "$background" -gravity center -extent "${canvas_pixels}x$canvas_pixels" \
      "$@" -depth 8 -strip "$output_path"
}

# The App Store rejects an icon with an alpha channel.
render_logo 740 1024 "$light_background" "$ios_assets/AppIcon.appiconset/AppIcon.png" -alpha off
render_logo 740 1024 "$dark_background" "$ios_assets/AppIcon.appiconset/AppIcon-dark.png" -alpha off
for scale in 1 2 3; do
  render_logo $((128 * scale)) $((128 * scale)) none \
    "$ios_assets/SplashScreenLogo.imageset/SplashScreenLogo@${scale}x.png"
done

# Usage: render_android_logo LOGO_DP CANVAS_DP RESOURCE_TYPE RESOURCE_NAME [CONVERT_OPTION...]
render_android_logo() {
  local logo_dp=$1 canvas_dp=$2 resource_type=$3 resource_name=$4 density
  shift 4
  for density in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
    local qualifier=${density%:*} dpi=${density#*:}
    render_logo $((logo_dp * dpi / 160)) $((canvas_dp * dpi / 160)) none \
      "$android_resources/$resource_type-$qualifier/$resource_name.png" "$@"
  done
}

render_android_logo 48 48 mipmap ic_launcher
render_android_logo 54 108 mipmap ic_launcher_foreground
# A themed icon uses only the alpha channel, so the white highlight becomes transparent.
render_android_logo 54 108 mipmap ic_launcher_monochrome \
  -fuzz 25% -transparent white -channel RGB -evaluate set 0 +channel
render_android_logo 128 288 drawable splashscreen_logo
