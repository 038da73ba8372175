<resources>
    <string name="app_name">Roust</string>

    <string name="channel_ringing">Ringing alarm</string>
    <string name="channel_sunrise">Sunrise</string>
    <string name="channel_backup">Backup alarm sound</string>
    <string name="channel_on_screen">Alarm on screen</string>
    <string name="channel_missed">Missed alarms</string>

    <string name="notification_ringing">Alarm</string>
    <string name="notification_sunrise">Sunrise</string>
    <string name="notification_check">Still up?</string>
    <string name="notification_missed">Missed alarm</string>

    <string name="wake_unlock">Unlock to start quest</string>
    <string name="wake_unlock_note">Your phone restarted, so unlock it first</string>
    <string name="wake_silence">Silence sunrise</string>
    <string name="wake_sunrise_note">Your alarm still rings at %1$s</string>
</resources>
