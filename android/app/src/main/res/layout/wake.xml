<!-- The sky runs under the system bars, which the paddings keep clear of. -->
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/roust_background"
    android:fillViewport="true"
    android:keepScreenOn="true">

    <LinearLayout
        android:id="@+id/wake_page"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:focusable="false"
        android:importantForAccessibility="no"
        android:orientation="vertical"
        android:paddingBottom="72dp">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:background="@drawable/wake_sky"
            android:gravity="center_horizontal"
            android:orientation="vertical"
            android:paddingTop="96dp">

            <TextClock
                android:id="@+id/wake_time"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:format12Hour="h:mm"
                android:format24Hour="HH:mm"
                android:textColor="@color/roust_text"
                android:textSize="96dp" />

            <TextView
                android:id="@+id/wake_label"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_weight="1"
                android:gravity="center_horizontal"
                android:paddingHorizontal="24dp"
                android:textColor="@color/roust_text"
                android:textSize="22sp" />

            <ImageView
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:adjustViewBounds="true"
                android:importantForAccessibility="no"
                android:scaleType="fitXY"
                android:src="@drawable/wake_horizon" />
        </LinearLayout>

        <Button
            android:id="@+id/wake_action"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginHorizontal="24dp"
            android:layout_marginTop="32dp"
            android:background="@drawable/wake_button"
            android:minHeight="72dp"
            android:padding="16dp"
            android:textAllCaps="false"
            android:textColor="@color/roust_on_primary"
            android:textSize="20sp" />

        <TextView
            android:id="@+id/wake_note"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:accessibilityLiveRegion="assertive"
            android:gravity="center_horizontal"
            android:minLines="2"
            android:paddingHorizontal="24dp"
            android:paddingTop="16dp"
            android:textColor="@color/roust_muted"
            android:textSize="16sp" />

        <Button
            android:id="@+id/wake_retry"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_gravity="center_horizontal"
            android:background="?android:attr/selectableItemBackground"
            android:minHeight="48dp"
            android:paddingHorizontal="24dp"
            android:text="@string/wake_retry"
            android:textAllCaps="false"
            android:textColor="@color/roust_primary"
            android:textSize="16sp" />
    </LinearLayout>
</ScrollView>
