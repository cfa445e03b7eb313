<resources>
    <color name="app_background">#F4F5F7</color>
    <color name="app_text">#14171C</color>
    <color name="ic_launcher_background">#0D0F13</color>
    <color name="logo_blue">#225ED0</color>
    <color name="logo_teal">#0A7568</color>
    <color name="logo_orange">#A25100</color>
    <color name="logo_purple">#7B45D6</color>
</resources>
