<resources>
    <string name="app_name">Crumbcoat</string>
</resources>
