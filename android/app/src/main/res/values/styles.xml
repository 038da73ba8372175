<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- The window background is also the splash. From Android 12 the icon is drawn on it. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/roust_primary</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="seekBarStyle">@style/TallSeekBar</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@color/roust_background</item>
    </style>

    <!-- No React style reaches the slider itself, which is 18dp high. Padding is part of its touch target. -->
    <style name="TallSeekBar" parent="Widget.AppCompat.SeekBar">
        <item name="android:paddingTop">15dp</item>
        <item name="android:paddingBottom">15dp</item>
    </style>
</resources>
