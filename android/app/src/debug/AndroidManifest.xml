<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- A development build loads its JavaScript from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
