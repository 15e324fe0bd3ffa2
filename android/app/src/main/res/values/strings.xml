<resources>
    <string name="app_name">Lotline</string>
</resources>
