<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12,33h48a3,3 0,0 1,3 3v0a3,3 0,0 1,-3 3h-48a3,3 0,0 1,-3 -3v0a3,3 0,0 1,3 -3z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M22,27h1a4,4 0,0 1,4 4v10a4,4 0,0 1,-4 4h-1a4,4 0,0 1,-4 -4v-10a4,4 0,0 1,4 -4z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M35,20h1a4,4 0,0 1,4 4v24a4,4 0,0 1,-4 4h-1a4,4 0,0 1,-4 -4v-24a4,4 0,0 1,4 -4z" />
        <path
            android:fillColor="#FFC94D"
            android:pathData="M48,13h1a4,4 0,0 1,4 4v38a4,4 0,0 1,-4 4h-1a4,4 0,0 1,-4 -4v-38a4,4 0,0 1,4 -4z" />
    </group>
</vector>
