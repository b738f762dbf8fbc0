<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <path
        android:pathData="M6,30h48M16.5,25v10M29.5,18v24M42.5,11v38"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
</vector>
