<!-- Android uses only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-6" android:translateY="-6">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="@string/brand_mark_barbell_path" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="@string/brand_mark_top_plate_path" />
    </group>
</vector>
