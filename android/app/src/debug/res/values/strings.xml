<resources>
    <string name="app_name">Crumbcoat Dev</string>
</resources>
