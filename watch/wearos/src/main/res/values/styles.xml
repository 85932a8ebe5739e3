<resources>
    <color name="ic_launcher_background">#061C22</color>

    <style name="WearTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@android:color/black</item>
        <!-- A thumb that slides from Left to Right on the D-pad must not close the app. -->
        <item name="android:windowSwipeToDismiss">false</item>
    </style>
</resources>
