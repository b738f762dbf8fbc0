<!-- A 96 dp mark, as in AppNavigator, on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="72" android:translateY="72">
        <path
            android:fillColor="@color/brand_mark_tile"
            android:pathData="@string/brand_mark_tile_path" />
        <path
            android:fillColor="@color/brand_mark_barbell"
            android:pathData="@string/brand_mark_barbell_path" />
        <path
            android:fillColor="@color/brand_mark_top_plate"
            android:pathData="@string/brand_mark_top_plate_path" />
    </group>
</vector>
