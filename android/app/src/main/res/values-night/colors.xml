<resources>
    <color name="app_background">#0D0F13</color>
    <color name="app_text">#F1F3F6</color>
    <color name="logo_blue">#6EA8FF</color>
    <color name="logo_teal">#3DD6C0</color>
    <color name="logo_orange">#FFA057</color>
    <color name="logo_purple">#B794FF</color>
</resources>
