<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="195dp"
    android:height="50dp"
    android:viewportWidth="390"
    android:viewportHeight="100">
    <path android:pathData="M103,96a92,92 0,0 1,184 0z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear" android:startX="0" android:startY="4" android:endX="0" android:endY="188">
                <item android:offset="0" android:color="@color/roust_sun_top" />
                <item android:offset="1" android:color="@color/roust_sun_bottom" />
            </gradient>
        </aapt:attr>
    </path>
    <path android:fillColor="@color/roust_background" android:pathData="M0,94q195,-28 390,0V100H0z" />
</vector>
