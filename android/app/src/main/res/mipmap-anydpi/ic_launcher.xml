<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/icon_sky" />
    <foreground android:drawable="@drawable/icon_sunrise" />
    <monochrome android:drawable="@drawable/icon_outline" />
</adaptive-icon>
