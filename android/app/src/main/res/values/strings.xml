<resources>
    <string name="app_name">Maskwork</string>
</resources>
