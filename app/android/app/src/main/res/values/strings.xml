<resources>
    <string name="app_name">Car Marketplace</string>
</resources>
