<resources>
  <!-- Google Play requires a watch app to open on its icon, 48 dp wide, on black. -->
  <style name="Launch" parent="Theme.SplashScreen">
    <item name="windowSplashScreenBackground">@android:color/black</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/launch_icon</item>
    <item name="postSplashScreenTheme">@android:style/Theme.DeviceDefault</item>
  </style>
</resources>
