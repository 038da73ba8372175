<resources>
    <string name="channel_ringing">Alarma sonando</string>
    <string name="channel_sunrise">Amanecer</string>
    <string name="channel_check">Control de despertar</string>
    <string name="channel_backup">Sonido de alarma de respaldo</string>
    <string name="channel_on_screen">Alarma en pantalla</string>
    <string name="channel_missed">Alarmas perdidas</string>

    <string name="notification_ringing">Alarma</string>
    <string name="notification_sunrise">Amanecer</string>
    <string name="notification_check">¿Sigues en pie?</string>
    <string name="notification_check_note">Toca para responder o la alarma volverá a sonar</string>
    <string name="notification_missed">Alarma perdida</string>

    <string name="wake_unlock">Desbloquea para empezar la misión</string>
    <string name="wake_unlock_note">El teléfono se reinició: desbloquéalo primero</string>
    <string name="wake_silence">Silenciar amanecer</string>
    <string name="wake_sunrise_note">Tu alarma sonará igual: %1$s</string>
    <string name="wake_check">Mantén 3 segundos</string>
    <string name="wake_check_note">Si no respondes, la alarma vuelve a sonar</string>
    <string name="wake_last_resort">Mantén 10 segundos para detener</string>
    <string name="wake_last_resort_note">Algo salió mal y tu misión no puede abrirse</string>
    <string name="wake_retry">Reintentar la misión</string>

    <string name="hold_keep_holding">Sigue pulsando</string>
    <string name="hold_wait">Espera la cuenta atrás y confirma</string>
    <string name="hold_confirm">Confirmar</string>
    <string name="hold_confirm_now">Confirma ahora</string>
</resources>
