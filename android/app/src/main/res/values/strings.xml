<resources>
    <string name="app_name">Cartwheel</string>
</resources>
