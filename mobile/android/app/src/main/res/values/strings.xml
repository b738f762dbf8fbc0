<resources>
    <string name="app_name">Topset</string>
</resources>
