<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible from launch until the app has read the stored theme and rendered. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/kaya_gold</item>
        <item name="android:windowLightStatusBar">true</item>
        <!-- Automatic dark mode would invert the black and white stones. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
