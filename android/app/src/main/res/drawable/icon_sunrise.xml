<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M41,64.5a13,13 0,0 1,26 0a13,13 0,0 1,-26 0z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear" android:startX="0" android:startY="51.5" android:endX="0" android:endY="77.5">
                <item android:offset="0" android:color="@color/roust_sun_top" />
                <item android:offset="1" android:color="@color/roust_sun_bottom" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:pathData="M32.25,62.25a21.75,21.75 0,0 1,38.25 -12.75"
        android:strokeColor="@color/roust_sun_top"
        android:strokeLineCap="round"
        android:strokeWidth="3.75" />
    <path android:fillColor="@color/roust_card" android:pathData="M0,79.3q54,-23.6 108,0V108H0z" />
</vector>
