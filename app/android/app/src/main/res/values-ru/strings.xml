<resources>
    <string name="app_name">Автомаркет</string>
</resources>
