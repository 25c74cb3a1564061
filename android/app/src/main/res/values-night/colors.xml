<resources>
    <color name="accent">@color/sky</color>
</resources>
