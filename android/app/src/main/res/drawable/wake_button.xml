<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/roust_sky_horizon">
    <item>
        <shape>
            <corners android:radius="36dp" />
            <solid android:color="@color/roust_primary" />
        </shape>
    </item>
    <!-- A hold fills it, by its level. -->
    <item>
        <clip android:clipOrientation="horizontal" android:gravity="left">
            <shape>
                <corners android:radius="36dp" />
                <solid android:color="@color/roust_sun_top" />
            </shape>
        </clip>
    </item>
</ripple>
