<resources>
    <color name="accent">#60A5FA</color>
    <color name="background">#0B1320</color>
    <color name="splash_line">#FFFFFF</color>
</resources>
