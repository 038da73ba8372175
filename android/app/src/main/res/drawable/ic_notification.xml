<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M7,14.5a5,5 0,1 1,10 0q-5,-0.9 -10,0z" />
    <path
        android:pathData="M3.3,13.2a8.8,8.8 0,0 1,15.3 -4.9M2.5,18.3q9.5,-3.4 19,0"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
</vector>
