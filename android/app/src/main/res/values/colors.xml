<resources>
    <color name="page">#FFFFFF</color>
    <color name="brand">#1F701C</color>
    <bool name="page_is_light">true</bool>
</resources>
