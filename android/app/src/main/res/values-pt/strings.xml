<resources>
    <string name="channel_ringing">Alarme tocando</string>
    <string name="channel_sunrise">Amanhecer</string>
    <string name="channel_check">Checagem após acordar</string>
    <string name="channel_backup">Som de alarme reserva</string>
    <string name="channel_on_screen">Alarme na tela</string>
    <string name="channel_missed">Alarmes perdidos</string>

    <string name="notification_ringing">Alarme</string>
    <string name="notification_sunrise">Amanhecer</string>
    <string name="notification_check">Ainda de pé?</string>
    <string name="notification_check_note">Responda, ou o alarme toca de novo</string>
    <string name="notification_missed">Alarme perdido</string>

    <string name="wake_unlock">Desbloqueie para iniciar a missão</string>
    <string name="wake_unlock_note">O celular reiniciou, então desbloqueie primeiro</string>
    <string name="wake_silence">Silenciar amanhecer</string>
    <string name="wake_sunrise_note">Seu alarme ainda toca às %1$s</string>
    <string name="wake_check">Segure por 3 segundos</string>
    <string name="wake_check_note">Sem resposta, o alarme toca de novo</string>
    <string name="wake_last_resort">Segure 10 segundos para parar</string>
    <string name="wake_last_resort_note">Algo deu errado, e sua missão não pode abrir</string>
    <string name="wake_retry">Tentar a missão de novo</string>

    <string name="hold_keep_holding">Continue segurando</string>
    <string name="hold_wait">Espere a contagem e confirme</string>
    <string name="hold_confirm">Confirmar</string>
    <string name="hold_confirm_now">Confirme agora</string>
</resources>
