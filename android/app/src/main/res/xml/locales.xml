<!-- Android 13 offers these as the app’s language, and app/build.gradle packs no others. -->
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="de" />
    <locale android:name="es" />
    <locale android:name="fr" />
    <locale android:name="ja" />
    <locale android:name="pl" />
    <locale android:name="pt" />
</locale-config>
