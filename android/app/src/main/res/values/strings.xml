<resources>
    <string name="app_name" translatable="false">Roust</string>

    <string name="channel_ringing">Ringing alarm</string>
    <string name="channel_sunrise">Sunrise</string>
    <string name="channel_check">Wake-up check</string>
    <string name="channel_backup">Backup alarm sound</string>
    <string name="channel_on_screen">Alarm on screen</string>
    <string name="channel_missed">Missed alarms</string>

    <string name="notification_ringing">Alarm</string>
    <string name="notification_sunrise">Sunrise</string>
    <string name="notification_check">Still up?</string>
    <string name="notification_check_note">Tap to answer, or the alarm rings again</string>
    <string name="notification_missed">Missed alarm</string>

    <string name="wake_unlock">Unlock to start quest</string>
    <string name="wake_unlock_note">Your phone restarted, so unlock it first</string>
    <string name="wake_silence">Silence sunrise</string>
    <string name="wake_sunrise_note">Your alarm still rings at %1$s</string>
    <string name="wake_check">Hold for 3 seconds</string>
    <string name="wake_check_note">With no answer, the alarm rings again</string>
    <string name="wake_last_resort">Hold for 10 seconds to stop</string>
    <string name="wake_last_resort_note">Something went wrong, and your quest cannot open</string>
    <string name="wake_retry">Try the quest again</string>

    <string name="hold_keep_holding">Keep holding</string>
    <string name="hold_wait">Wait for the countdown, then confirm</string>
    <string name="hold_confirm">Confirm</string>
    <string name="hold_confirm_now">Confirm now</string>
</resources>
