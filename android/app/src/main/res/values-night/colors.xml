<resources>
    <color name="brand">#5FD47F</color>
    <color name="screen_background">#0B1220</color>
</resources>
