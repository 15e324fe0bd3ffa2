<resources>
    <color name="accent">#2563EB</color>
    <color name="background">#FFFFFF</color>
    <color name="launcher_background">#152D5E</color>
    <color name="splash_line">#152D5E</color>
</resources>
