<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-feature android:name="android.hardware.type.watch"/>

  <queries>
    <intent>
      <action android:name="android.intent.action.TTS_SERVICE"/>
    </intent>
  </queries>

  <application
    android:label="Vireo"
    android:icon="@mipmap/ic_launcher"
    android:allowBackup="false"
    android:supportsRtl="true"
    android:theme="@android:style/Theme.DeviceDefault">
    <!-- Anything beyond the emergency card has to come from the phone app once. -->
    <meta-data android:name="com.google.android.wearable.standalone" android:value="false"/>

    <activity
      android:name=".MainActivity"
      android:exported="true"
      android:taskAffinity=""
      android:theme="@style/Launch">
      <intent-filter>
        <action android:name="android.intent.action.MAIN"/>
        <category android:name="android.intent.category.LAUNCHER"/>
      </intent-filter>
    </activity>

    <service android:name=".ListReceiver" android:exported="true">
      <intent-filter>
        <action android:name="com.google.android.gms.wearable.MESSAGE_RECEIVED"/>
        <data android:scheme="wear" android:host="*" android:path="/vireo/list"/>
      </intent-filter>
    </service>
  </application>
</manifest>
