<resources>
    <string name="channel_ringing">Dzwoniący alarm</string>
    <string name="channel_sunrise">Świt</string>
    <string name="channel_check">Kontrola pobudki</string>
    <string name="channel_backup">Zapasowy dźwięk alarmu</string>
    <string name="channel_on_screen">Alarm na ekranie</string>
    <string name="channel_missed">Przegapione alarmy</string>

    <string name="notification_ringing">Alarm</string>
    <string name="notification_sunrise">Świt</string>
    <string name="notification_check">Nadal na nogach?</string>
    <string name="notification_check_note">Dotknij, inaczej alarm zadzwoni znowu</string>
    <string name="notification_missed">Przegapiony alarm</string>

    <string name="wake_unlock">Odblokuj, aby zacząć zadanie</string>
    <string name="wake_unlock_note">Telefon uruchomił się ponownie, więc najpierw go odblokuj</string>
    <string name="wake_silence">Wycisz świt</string>
    <string name="wake_sunrise_note">Alarm i tak zadzwoni o %1$s</string>
    <string name="wake_check">Trzymaj przez 3 sekundy</string>
    <string name="wake_check_note">Bez odpowiedzi alarm zadzwoni znowu</string>
    <string name="wake_last_resort">Trzymaj 10 sekund, aby wyłączyć</string>
    <string name="wake_last_resort_note">Coś poszło nie tak i nie można otworzyć zadania</string>
    <string name="wake_retry">Ponów zadanie</string>

    <string name="hold_keep_holding">Trzymaj dalej</string>
    <string name="hold_wait">Poczekaj do końca odliczania i potwierdź</string>
    <string name="hold_confirm">Potwierdź</string>
    <string name="hold_confirm_now">Potwierdź teraz</string>
</resources>
