<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
    <!-- Link play. Android requires INTERNET for any socket, including one on the local network. -->
    <uses-permission android:name="android.permission.ACCESS_LOCAL_NETWORK" />
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" />
    <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" />
    <uses-permission android:name="android.permission.CHANGE_WIFI_MULTICAST_STATE" />
    <uses-permission android:name="android.permission.INTERNET" />

    <!-- The game camera, haptics, and saving a print to Photos before Android 11. -->
    <uses-permission android:name="android.permission.CAMERA" />
    <uses-permission android:name="android.permission.VIBRATE" />
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29" tools:node="replace" />

    <!-- Libraries declare these for features that the app does not use. -->
    <uses-permission android:name="android.permission.CHANGE_NETWORK_STATE" tools:node="remove" />
    <uses-permission android:name="android.permission.DOWNLOAD_WITHOUT_NOTIFICATION" tools:node="remove" />
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.READ_MEDIA_VISUAL_USER_SELECTED" tools:node="remove" />
    <uses-permission android:name="android.permission.WAKE_LOCK" tools:node="remove" />

    <uses-feature android:name="android.hardware.camera" android:required="false" />
    <uses-feature android:name="android.hardware.camera.autofocus" android:required="false" />
    <uses-feature android:name="android.hardware.gamepad" android:required="false" />
    <uses-feature android:name="android.hardware.wifi" android:required="false" />

    <!-- supportsRtl is off because React Native would mirror the controller. -->
    <application
        android:name=".MainApplication"
        android:allowBackup="true"
        android:appCategory="game"
        android:dataExtractionRules="@xml/data_extraction_rules"
        android:enableOnBackInvokedCallback="false"
        android:fullBackupContent="@xml/backup_rules"
        android:icon="@mipmap/ic_launcher"
        android:label="@string/app_name"
        android:requestLegacyExternalStorage="true"
        android:supportsRtl="false"
        android:theme="@style/AppTheme"
        android:usesCleartextTraffic="${usesCleartextTraffic}"
        tools:replace="android:supportsRtl">
        <!-- The web view shows only the session page, and must not report to Google. -->
        <meta-data android:name="android.webkit.WebView.EnableSafeBrowsing" android:value="false" />
        <meta-data android:name="android.webkit.WebView.MetricsOptOut" android:value="true" />

        <!-- Connecting a gamepad changes keyboard and navigation. An unlisted change recreates the activity, which ends the game. -->
        <activity
            android:name=".MainActivity"
            android:configChanges="assetsPaths|keyboard|keyboardHidden|mcc|mnc|navigation|orientation|screenLayout|screenSize|smallestScreenSize|touchscreen|uiMode"
            android:exported="true"
            android:launchMode="singleTask"
            android:theme="@style/SplashTheme"
            android:windowSoftInputMode="adjustResize">
            <intent-filter>
                <action android:name="android.intent.action.MAIN" />
                <category android:name="android.intent.category.LAUNCHER" />
            </intent-filter>

            <!-- "Open with", by type: many content URIs have no file name. -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <data android:scheme="content" />
                <data android:mimeType="application/octet-stream" />
                <data android:mimeType="application/x-bps-patch" />
                <data android:mimeType="application/x-gameboy-color-rom" />
                <data android:mimeType="application/x-gameboy-rom" />
                <data android:mimeType="application/x-gba-rom" />
                <data android:mimeType="application/x-ips-patch" />
                <data android:mimeType="application/x-zip-compressed" />
                <data android:mimeType="application/zip" />
            </intent-filter>

            <!-- "Open with", by extension. pathPattern fails on a path with a second dot, and pathSuffix needs Android 12. -->
            <intent-filter>
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <data android:scheme="content" android:host="*" android:mimeType="*/*" />
                <data android:pathPattern=".*\\.gb" android:pathSuffix=".gb" />
                <data android:pathPattern=".*\\.gbc" android:pathSuffix=".gbc" />
                <data android:pathPattern=".*\\.gba" android:pathSuffix=".gba" />
                <data android:pathPattern=".*\\.sgb" android:pathSuffix=".sgb" />
                <data android:pathPattern=".*\\.cgb" android:pathSuffix=".cgb" />
                <data android:pathPattern=".*\\.agb" android:pathSuffix=".agb" />
                <data android:pathPattern=".*\\.sav" android:pathSuffix=".sav" />
                <data android:pathPattern=".*\\.srm" android:pathSuffix=".srm" />
                <data android:pathPattern=".*\\.ips" android:pathSuffix=".ips" />
                <data android:pathPattern=".*\\.ups" android:pathSuffix=".ups" />
                <data android:pathPattern=".*\\.bps" android:pathSuffix=".bps" />
                <data android:pathPattern=".*\\.zip" android:pathSuffix=".zip" />
            </intent-filter>
        </activity>
    </application>
</manifest>
