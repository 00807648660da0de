<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/kaya_gold" />
    <!-- 288 dp is the icon size of the system's splash screen, so the logo does not jump. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/launch_logo"
        android:gravity="center" />
</layer-list>
