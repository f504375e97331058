<resources>
  <color name="app_background">#111512</color>
</resources>
