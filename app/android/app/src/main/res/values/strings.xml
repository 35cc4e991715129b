<resources>
    <string name="app_name">Amikina</string>
</resources>
