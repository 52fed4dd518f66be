<!-- page and brand repeat theme/colours.ts, for the splash screen and the system's dialogs. -->
<resources>
    <color name="page">#FCF8F4</color>
    <color name="brand">#7B2D5B</color>
    <color name="icon_background">#7B2D5B</color>
</resources>
