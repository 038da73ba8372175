<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/roust_sky_horizon">
    <item>
        <shape>
            <corners android:radius="36dp" />
            <solid android:color="@color/roust_primary" />
        </shape>
    </item>
</ripple>
