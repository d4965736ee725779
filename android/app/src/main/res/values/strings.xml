<resources>
    <string name="app_name">Pahiya</string>
</resources>
