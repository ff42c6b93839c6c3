<resources>
    <color name="app_accent">#3CABFF</color>
    <color name="app_background">#040B11</color>
    <color name="app_surface">#0D1B2A</color>
</resources>
