<resources>
  <string name="app_name">Degul</string>
</resources>
