<resources>

    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenBackground">@color/sky</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/mark</item>
    </style>
</resources>
