<!-- The viewport keeps the mark inside the 66 dp safe zone of every launcher mask. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="126"
    android:viewportHeight="126">
    <group android:translateX="27" android:translateY="27">
        <path
            android:fillColor="@color/brand_mark_barbell"
            android:pathData="@string/brand_mark_barbell_path" />
        <path
            android:fillColor="@color/brand_mark_top_plate"
            android:pathData="@string/brand_mark_top_plate_path" />
    </group>
</vector>
