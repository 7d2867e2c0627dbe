<resources>
    <color name="brand">#17773B</color>
    <color name="icon_background">#17773B</color>
    <color name="screen_background">#F6FAF7</color>
</resources>
