<resources>
    <string name="app_name">DailyDevotion</string>
</resources>
