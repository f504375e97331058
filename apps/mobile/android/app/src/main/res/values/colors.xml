<!-- These values repeat tokens of packages/theme. -->
<resources>
  <color name="app_background">#FAFAF8</color>
  <color name="app_primary">#4BAE8A</color>
  <color name="ic_launcher_background">#FAFAF8</color>
</resources>
