<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The barcode scanner's library asks for it. Roust never goes online. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

    <application>
        <!-- AndroidX exports this for benchmarking tools. -->
        <receiver
            android:name="androidx.profileinstaller.ProfileInstallReceiver"
            tools:ignore="MissingClass"
            tools:node="remove" />
    </application>
</manifest>
