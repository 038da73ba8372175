<resources>
    <string name="channel_ringing">鳴っているアラーム</string>
    <string name="channel_sunrise">日の出</string>
    <string name="channel_check">二度寝チェック</string>
    <string name="channel_backup">予備のアラーム音</string>
    <string name="channel_on_screen">表示中のアラーム</string>
    <string name="channel_missed">未応答のアラーム</string>

    <string name="notification_ringing">アラーム</string>
    <string name="notification_sunrise">日の出</string>
    <string name="notification_check">起きてる？</string>
    <string name="notification_check_note">タップして応答しないと、また鳴ります</string>
    <string name="notification_missed">未応答のアラーム</string>

    <string name="wake_unlock">ロック解除してミッション開始</string>
    <string name="wake_unlock_note">再起動したため、先にロックを解除してください</string>
    <string name="wake_silence">日の出の音を止める</string>
    <string name="wake_sunrise_note">アラームは予定どおり%1$sに鳴ります</string>
    <string name="wake_check">3秒間長押し</string>
    <string name="wake_check_note">応答がないと、また鳴ります</string>
    <string name="wake_last_resort">10秒間長押しで停止</string>
    <string name="wake_last_resort_note">問題が発生し、ミッションを開けません</string>
    <string name="wake_retry">ミッションを再試行</string>

    <string name="hold_keep_holding">そのまま押し続けて</string>
    <string name="hold_wait">カウントが終わったら確定してください</string>
    <string name="hold_confirm">確定</string>
    <string name="hold_confirm_now">今すぐ確定</string>
</resources>
