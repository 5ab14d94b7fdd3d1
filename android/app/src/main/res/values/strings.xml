<resources>
    <string name="app_name">Cornerflag</string>
</resources>
