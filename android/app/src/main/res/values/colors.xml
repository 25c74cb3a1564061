<resources>
    <color name="sky">#3fb9f2</color>
    <color name="accent">#0a6e9f</color>
</resources>
