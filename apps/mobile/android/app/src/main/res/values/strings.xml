<resources>
  <string name="app_name" translatable="false">Vireo</string>
</resources>
