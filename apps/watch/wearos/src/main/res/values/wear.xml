<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities">
  <!-- How the phone tells which watches have Vireo. -->
  <string-array name="android_wear_capabilities" translatable="false">
    <item>vireo_watch</item>
  </string-array>
</resources>
