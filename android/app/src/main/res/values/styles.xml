<resources>

    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- Dark icons, since the header is sky blue in both themes. -->
        <item name="android:windowLightStatusBar">true</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The text cursor and the selection handles. -->
        <item name="colorAccent">@color/accent</item>
        <!-- The status bar over the launch screen. -->
        <item name="colorPrimaryDark">@color/sky</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>
