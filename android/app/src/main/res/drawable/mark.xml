<!-- Written by dev/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="20.65"
        android:translateY="20.10">
        <path
            android:pathData="M3 7 L6 28 H12 L14 20 H18.5 L19.5 14.5 H25 V8"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M20.8,6.5 a4.2,4.2 0 1,0 8.4,0 a4.2,4.2 0 1,0 -8.4,0 Z" />
    </group>
</vector>
