<resources>
  <string name="app_name">데굴</string>
</resources>
