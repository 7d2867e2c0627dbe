<resources>
    <string name="app_name">Helpings</string>
</resources>
