<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:centerColor="@color/roust_sky_middle"
        android:centerY="0.65"
        android:endColor="@color/roust_sky_horizon"
        android:startColor="@color/roust_sky_top" />
</shape>
