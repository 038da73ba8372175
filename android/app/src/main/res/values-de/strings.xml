<resources>
    <string name="channel_ringing">Klingelnder Wecker</string>
    <string name="channel_sunrise">Sonnenaufgang</string>
    <string name="channel_check">Wach-Check</string>
    <string name="channel_backup">Ersatz-Weckton</string>
    <string name="channel_on_screen">Angezeigter Wecker</string>
    <string name="channel_missed">Verpasste Wecker</string>

    <string name="notification_ringing">Wecker</string>
    <string name="notification_sunrise">Sonnenaufgang</string>
    <string name="notification_check">Noch wach?</string>
    <string name="notification_check_note">Tippe, sonst klingelt der Wecker wieder</string>
    <string name="notification_missed">Verpasster Wecker</string>

    <string name="wake_unlock">Entsperren und Aufgabe starten</string>
    <string name="wake_unlock_note">Dein Handy wurde neu gestartet, entsperre es zuerst</string>
    <string name="wake_silence">Sonnenaufgang stumm schalten</string>
    <string name="wake_sunrise_note">Dein Wecker klingelt trotzdem um %1$s</string>
    <string name="wake_check">3 Sekunden halten</string>
    <string name="wake_check_note">Ohne Antwort klingelt der Wecker wieder</string>
    <string name="wake_last_resort">Zum Stoppen 10 Sekunden halten</string>
    <string name="wake_last_resort_note">Etwas ging schief, deine Aufgabe lässt sich nicht öffnen</string>
    <string name="wake_retry">Aufgabe erneut versuchen</string>

    <string name="hold_keep_holding">Weiter halten</string>
    <string name="hold_wait">Warte den Countdown ab und bestätige dann</string>
    <string name="hold_confirm">Bestätigen</string>
    <string name="hold_confirm_now">Jetzt bestätigen</string>
</resources>
