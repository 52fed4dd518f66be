<resources>
    <color name="page">#191114</color>
    <color name="brand">#EBA6CA</color>
</resources>
