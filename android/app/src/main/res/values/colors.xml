<resources>
    <color name="brand">#10B981</color>
    <color name="accent">#047857</color>
    <color name="background">#F5F7F9</color>
</resources>
