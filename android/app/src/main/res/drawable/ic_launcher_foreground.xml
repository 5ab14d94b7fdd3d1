<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="13" android:translateY="14">
        <path android:pathData="M15,8.5 L33,15 L15,21.5 Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M14,9 V35 H35 M14,26 A9,9 0 0 1 23,35" android:strokeColor="#04261B"
            android:strokeWidth="2.6" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
