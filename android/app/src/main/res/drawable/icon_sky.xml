<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0h108v108h-108z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear" android:startX="0" android:startY="18" android:endX="0" android:endY="72">
                <item android:offset="0" android:color="@color/roust_sky_top" />
                <item android:offset="0.6" android:color="@color/roust_sky_middle" />
                <item android:offset="1" android:color="@color/roust_sky_horizon" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
