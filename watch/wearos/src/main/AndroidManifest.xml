<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <uses-feature android:name="android.hardware.type.watch" />

    <application
        android:name=".WearApplication"
        android:allowBackup="false"
        android:icon="@mipmap/ic_launcher"
        android:label="Cartwheel"
        android:theme="@style/WearTheme"
        android:usesCleartextTraffic="${usesCleartextTraffic}">
        <meta-data android:name="com.google.android.wearable.standalone" android:value="false" />

        <activity android:name=".WearActivity" android:exported="true" android:launchMode="singleTask">
            <intent-filter>
                <action android:name="android.intent.action.MAIN" />
                <category android:name="android.intent.category.LAUNCHER" />
            </intent-filter>
        </activity>
    </application>
</manifest>
