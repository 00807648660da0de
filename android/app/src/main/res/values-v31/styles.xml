<resources>

    <!-- Android 12 and later draw their own splash screen first. It matches launch_screen.xml. -->
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenBackground">@color/kaya_gold</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
    </style>
</resources>
