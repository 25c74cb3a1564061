<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/sky" />
    <!-- The size at which Android 12's own splash draws it, so that it does not jump. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/mark"
        android:gravity="center" />
</layer-list>
