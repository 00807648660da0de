<resources>
    <string name="app_name">Teban</string>
</resources>
