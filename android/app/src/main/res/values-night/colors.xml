<resources>
    <color name="page">#0F1711</color>
    <color name="brand">#7BD476</color>
    <bool name="page_is_light">false</bool>
</resources>
