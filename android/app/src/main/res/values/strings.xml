<resources>
    <string name="app_name">Daily Devotion</string>
</resources>
