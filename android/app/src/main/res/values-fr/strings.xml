<resources>
    <string name="channel_ringing">Alarme en cours</string>
    <string name="channel_sunrise">Aube</string>
    <string name="channel_check">Contrôle de réveil</string>
    <string name="channel_backup">Sonnerie de secours</string>
    <string name="channel_on_screen">Alarme à l’écran</string>
    <string name="channel_missed">Alarmes manquées</string>

    <string name="notification_ringing">Alarme</string>
    <string name="notification_sunrise">Aube</string>
    <string name="notification_check">Toujours debout ?</string>
    <string name="notification_check_note">Touchez, sinon l’alarme sonne à nouveau</string>
    <string name="notification_missed">Alarme manquée</string>

    <string name="wake_unlock">Déverrouiller pour lancer le défi</string>
    <string name="wake_unlock_note">Le téléphone a redémarré : déverrouillez-le d’abord</string>
    <string name="wake_silence">Couper le son de l’aube</string>
    <string name="wake_sunrise_note">Votre alarme sonnera quand même à %1$s</string>
    <string name="wake_check">Maintenir 3 secondes</string>
    <string name="wake_check_note">Sans réponse, l’alarme sonne à nouveau</string>
    <string name="wake_last_resort">Maintenir 10 secondes pour arrêter</string>
    <string name="wake_last_resort_note">Une erreur empêche votre défi de s’ouvrir</string>
    <string name="wake_retry">Réessayer le défi</string>

    <string name="hold_keep_holding">Ne lâchez pas</string>
    <string name="hold_wait">Attendez la fin du décompte, puis confirmez</string>
    <string name="hold_confirm">Confirmer</string>
    <string name="hold_confirm_now">Confirmez</string>
</resources>
