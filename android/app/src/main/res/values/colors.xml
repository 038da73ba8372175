<!-- The same values as src/ui/tokens.ts. -->
<resources>
    <color name="roust_background">#0D0F1C</color>
    <color name="roust_card">#171A2C</color>
    <color name="roust_text">#F2F0FA</color>
    <color name="roust_muted">#A9ACC6</color>
    <color name="roust_primary">#FFB86B</color>
    <color name="roust_on_primary">#2E1600</color>
    <color name="roust_sky_top">#1B1B45</color>
    <color name="roust_sky_middle">#6B3468</color>
    <color name="roust_sky_horizon">#F08A5D</color>
    <color name="roust_sun_top">#FFE6B0</color>
    <color name="roust_sun_bottom">#FF9E57</color>
</resources>
