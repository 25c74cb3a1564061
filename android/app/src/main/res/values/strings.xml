<resources>
    <string name="app_name">Shotline</string>
</resources>
