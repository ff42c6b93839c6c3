<resources>
    <string name="app_name" translatable="false">Stampline</string>
</resources>
